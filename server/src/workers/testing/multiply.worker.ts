import { Piscina } from 'piscina';

export default function multiplyByFactor(value: number): number {
  if (Number.isNaN(value)) throw new Error('value is NaN');
  return value * Piscina.workerData.factor;
}
