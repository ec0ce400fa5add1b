import { array, type InferType, number, object, string } from 'yup';

import type { City } from '../../domain/weather';
import { validateResponse } from './validateResponse';

const resultSchema = object({
  name: string().required(),
  latitude: number().min(-90).max(90),
  longitude: number().min(-180).max(180),
  country: string(),
  admin1: string(),
  admin2: string(),
  admin3: string(),
  admin4: string(),
});

const responseSchema = object({ results: array(resultSchema.required()) }).required();

type GeocodingResult = InferType<typeof resultSchema>;

/** From least to most detailed. */
const REGION_FIELD_SETS = [
  ['admin1', 'country'],
  ['admin2', 'admin1', 'country'],
  ['admin3', 'admin2', 'admin1', 'country'],
  ['admin4', 'admin3', 'admin2', 'admin1', 'country'],
] as const;

type RegionFields = (typeof REGION_FIELD_SETS)[number];

function formatRegion(result: GeocodingResult, fields: RegionFields): string {
  return fields
    .map((field) => result[field])
    .filter(Boolean)
    .join(', ');
}

/** Returns the least detailed region that distinguishes `result` from the most namesakes. */
function getRegion(result: GeocodingResult, results: GeocodingResult[]): string {
  const namesakes = results.filter(({ name }) => name === result.name);
  const candidates = REGION_FIELD_SETS.map((fields) => {
    const region = formatRegion(result, fields);
    const matchCount = namesakes.filter((other) => formatRegion(other, fields) === region).length;
    return { region, matchCount };
  });
  return candidates.reduce((best, next) => (next.matchCount < best.matchCount ? next : best))
    .region;
}

/** The API omits `results` when nothing matches, and omits a coordinate that is equal to 0. */
export function parseCities(body: unknown): City[] {
  const { results = [] } = validateResponse(responseSchema, body);
  return results.map((result) => ({
    name: result.name,
    region: getRegion(result, results),
    country: result.country,
    lat: result.latitude ?? 0,
    lon: result.longitude ?? 0,
  }));
}
