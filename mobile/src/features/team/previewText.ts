import type { FencePreview } from '@workforce/domain';

export interface PreviewText {
  title: string;
  message: string;
}

export function previewText(preview: FencePreview, pauseDuringVisits: boolean): PreviewText {
  const { inside, outside, unlocated } = preview;
  const located = inside + outside;
  const visits = pauseDuringVisits
    ? 'Visits to them will not count as time outside.'
    : 'A long visit to them will stop duty, unless you pause during visits.';
  const unknown = `${unlocated} more ${unlocated === 1 ? 'has' : 'have'} no location yet.`;
  return {
    title:
      outside === 0
        ? 'No customer lies outside this area'
        : `${outside} of ${located} ${located === 1 ? 'customer' : 'customers'} ${outside === 1 ? 'lies' : 'lie'} outside this area`,
    message: [outside > 0 ? visits : `${inside} inside.`, unlocated > 0 ? unknown : '']
      .join(' ')
      .trim(),
  };
}
