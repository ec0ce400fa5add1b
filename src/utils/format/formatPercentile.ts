export function formatPercentile(percentile: number): string {
  if (percentile === 0) return 'Among the trickiest setups';
  if (percentile === 100) return 'Better than every generic setup';
  return `Better than ${percentile}% of setups`;
}
