import meanBy from 'lodash/meanBy';
import { EigenvalueDecomposition } from 'ml-matrix';

import { toDegrees } from '../orientation/angles';
import type { Line, Vector } from '../orientation/types';
import {
  addVectors,
  computeDotProduct,
  convertLineToVector,
  convertVectorToLine,
  getMagnitude,
  negateVector,
} from '../orientation/vector';

// Lines and poles are axial: a direction and its opposite are the same datum.

const COMPONENTS = ['east', 'north', 'up'] as const;

export interface AxialMean extends Line {
  /** Fisher's precision. It is Infinity when all lines are identical. */
  kappa: number;
  /** Half-angle of the 95% confidence cone. */
  alpha95: number;
}

interface PrincipalAxis {
  eigenvalue: number;
  eigenvector: Vector;
}

/** Returns the three axes of the orientation tensor, largest first. The eigenvalues sum to 1. */
export function computePrincipalAxes(lines: readonly Line[]): PrincipalAxis[] {
  const vectors = lines.map(convertLineToVector);
  const tensor = COMPONENTS.map((row) =>
    COMPONENTS.map((column) => meanBy(vectors, (vector) => vector[row] * vector[column])),
  );
  const decomposition = new EigenvalueDecomposition(tensor, { assumeSymmetric: true });

  return decomposition.realEigenvalues
    .map((eigenvalue, index) => {
      const [east, north, up] = decomposition.eigenvectorMatrix.getColumn(index);
      return { eigenvalue, eigenvector: { east, north, up } };
    })
    .sort((a, b) => b.eigenvalue - a.eigenvalue);
}

/** Returns the Fisher mean after turning each line toward the principal axis. Needs two lines. */
export function computeAxialMean(lines: readonly Line[]): AxialMean | null {
  const count = lines.length;
  if (count < 2) return null;

  const principalAxis = computePrincipalAxes(lines)[0].eigenvector;
  const resultant = lines
    .map(convertLineToVector)
    .map((vector) => (computeDotProduct(vector, principalAxis) < 0 ? negateVector(vector) : vector))
    .reduce(addVectors);
  const resultantLength = Math.min(count, getMagnitude(resultant));
  const dispersion = count - resultantLength;
  const cosAlpha95 = 1 - (dispersion / resultantLength) * (20 ** (1 / (count - 1)) - 1);

  return {
    ...convertVectorToLine(resultant),
    kappa: (count - 1) / dispersion,
    alpha95: toDegrees(Math.acos(Math.max(-1, cosAlpha95))),
  };
}

/** Returns the pole of the girdle that best fits the poles. Needs two poles. */
export function computeFoldAxis(poles: readonly Line[]): Line | null {
  return poles.length < 2 ? null : convertVectorToLine(computePrincipalAxes(poles)[2].eigenvector);
}
