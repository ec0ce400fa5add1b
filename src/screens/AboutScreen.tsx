import type { ReactNode } from 'react';

import { HeroCard } from '../components/artwork/HeroCard';
import { AppText } from '../components/base/AppText';
import { Card } from '../components/base/Card';
import { ListCard } from '../components/base/ListCard';
import { ListRow } from '../components/base/ListRow';
import { Column } from '../components/base/Stack';
import { Screen } from '../components/layout/Screen';
import { Disclaimer } from '../components/score/Disclaimer';
import { ScoreBadge } from '../components/score/ScoreBadge';
import { FLOWS_WELL_MIN_SCORE, OKAY_MIN_SCORE } from '../utils/scoring/constants';
import { AIR_CONDITIONED_MAX_RH_PCT } from '../utils/scoring/estimateIndoorConditions';
import { ExternalLink } from './common/ExternalLink';
import { NavigationHeader } from './common/NavigationHeader';
import { WeatherAttribution } from './common/WeatherAttribution';

const BADGE_RANGES = [
  { flow: FLOWS_WELL_MIN_SCORE, label: `${FLOWS_WELL_MIN_SCORE} and up` },
  { flow: OKAY_MIN_SCORE, label: `${OKAY_MIN_SCORE} to ${FLOWS_WELL_MIN_SCORE - 1}` },
  { flow: 0, label: `Below ${OKAY_MIN_SCORE}` },
];

const TOPICS = [
  {
    title: 'What goes into a score',
    text: 'It starts at 100 and loses points for four risks: the nib drying out, feathering, slow drying and bleed-through. Each is estimated from your nib, ink and paper, and from the air.',
  },
  {
    title: 'What the weather changes',
    text: 'It moves all your scores up or down together, so their order rarely changes. What does change from day to day is the biggest risk, the care it calls for, and how long a pen can sit unused.',
  },
  {
    title: 'Indoors',
    text: `Heating makes the same air much drier. Indoors keeps the outdoor dew point and works out the humidity at your room’s temperature. With air conditioning, Inkvane assumes at most ${AIR_CONDITIONED_MAX_RH_PCT}%. It can’t know about a humidifier or a boiling kettle.`,
  },
  {
    title: 'Inks and papers',
    text: 'The type, wetness and colour suggested for an ink are estimates, and so are the properties of brand papers. Where your experience differs, trust it and edit the combo.',
  },
  {
    title: 'Your privacy',
    text: 'Inkvane has no account, no server and no tracking. It sends your city searches, and a position rounded to about 1 km, to Open-Meteo alone. Everything else stays on this phone.',
  },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen header={<NavigationHeader title="About the scores" />}>
      <HeroCard weatherType="mild">
        <Column gap="sm">
          <AppText role="heading" variant="headline" color="onHero">
            Expect scores from the low 30s to the mid 60s.
          </AppText>
          <AppText color="onHeroMuted">
            Air that keeps a nib wet also keeps the page wet, so no setup gets near 100. Most read
            “Risky” on an ordinary day and still write well. Use the score to compare combos.
          </AppText>
        </Column>
      </HeroCard>
      <ListCard>
        {BADGE_RANGES.map(({ flow, label }) => (
          <ListRow key={flow} title={label} trailing={<ScoreBadge flow={flow} />} />
        ))}
      </ListCard>
      {TOPICS.map(({ title, text }) => (
        <Card key={title}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="textMuted">{text}</AppText>
        </Card>
      ))}
      <Disclaimer />
      <Column>
        <WeatherAttribution />
        <ExternalLink label="Place names by GeoNames" url="https://www.geonames.org/" />
        <ExternalLink
          label="Both licensed under CC BY 4.0"
          url="https://creativecommons.org/licenses/by/4.0/"
        />
      </Column>
    </Screen>
  );
}
