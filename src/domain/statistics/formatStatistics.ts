import {
  formatLine,
  formatPlane,
  LINE_NOTATION_LABEL,
  PLANE_NOTATION_LABELS,
} from '../format/formatAngles';
import { formatInteger } from '../format/formatCount';
import { computePlaneFromPole } from '../orientation/planeGeometry';
import type { PlaneNotation } from '../settings/settings';
import type { AxialMean } from './axialStatistics';
import {
  MIN_FOLD_AXIS_COUNT,
  MIN_MEAN_COUNT,
  type NetStatistics,
  type Statistic,
  type UnavailableReason,
} from './netStatistics';

const MAX_DISPLAYED_KAPPA = 9999;

interface FormattedStatistic {
  name: keyof NetStatistics;
  title: string;
  notationLabel: string;
  /** Null when the statistic has no meaning; `detail` then gives the reason. */
  orientation: string | null;
  detail: string;
}

function describeReason(reason: UnavailableReason, minCount: number, subject: string): string {
  return {
    tooFew: `Needs at least ${minCount} ${subject}`,
    cluster: `The ${subject} form one cluster, not a girdle`,
    girdle: `The ${subject} form a girdle, not a cluster`,
    scattered: `The ${subject} are too scattered`,
  }[reason];
}

function describeMean({ count, value, reason }: Statistic<AxialMean>, subject: string): string {
  if (!value) return describeReason(reason, MIN_MEAN_COUNT, subject);
  const kappa =
    value.kappa > MAX_DISPLAYED_KAPPA ? `> ${MAX_DISPLAYED_KAPPA}` : `= ${value.kappa.toFixed(1)}`;
  return `N = ${formatInteger(count)} · κ ${kappa} · α95 = ${value.alpha95.toFixed(1)}°`;
}

export function formatStatistics(
  { meanPole, meanLine, foldAxis }: NetStatistics,
  notation: PlaneNotation,
): FormattedStatistic[] {
  const planeLabel = PLANE_NOTATION_LABELS[notation];

  return [
    {
      name: 'meanPole',
      title: 'Mean plane',
      notationLabel: planeLabel,
      orientation: meanPole.value && formatPlane(computePlaneFromPole(meanPole.value), notation),
      detail: describeMean(meanPole, 'poles'),
    },
    {
      name: 'meanLine',
      title: 'Mean line',
      notationLabel: LINE_NOTATION_LABEL,
      orientation: meanLine.value && formatLine(meanLine.value),
      detail: describeMean(meanLine, 'lines'),
    },
    {
      name: 'foldAxis',
      title: 'Fold axis',
      notationLabel: LINE_NOTATION_LABEL,
      orientation: foldAxis.value && formatLine(foldAxis.value),
      detail: foldAxis.value
        ? `N = ${formatInteger(foldAxis.count)} · girdle ${planeLabel.toLowerCase()} ${formatPlane(computePlaneFromPole(foldAxis.value), notation)}`
        : describeReason(foldAxis.reason, MIN_FOLD_AXIS_COUNT, 'poles'),
    },
  ];
}
