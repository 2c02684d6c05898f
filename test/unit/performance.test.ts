import { expect, test } from 'vitest';
import { computePerformance, trimUnfundedDays } from '@/domain/portfolio/performance';

const buildPoint = (value, netDeposits = '0', ta125 = '2000') => ({
  date: '2027-01-01',
  value,
  netDeposits,
  benchmarks: { ta125, sp500: '1' },
});

test('a deposit mid-period is not a gain', () => {
  const points = [
    buildPoint('10000'),
    buildPoint('11000'),
    buildPoint('111000', '100000'),
    buildPoint('122100'),
  ];
  expect(computePerformance(points, 'ta125')).toMatchObject({
    returns: ['0', '10', '10', '21'],
    netDeposits: '100000',
    gain: '12100',
  });
});

test('withdrawing everything after a 1% fall is a 1% loss', () => {
  expect(
    computePerformance([buildPoint('10000'), buildPoint('0', '-9900')], 'ta125').returns,
  ).toEqual(['0', '-1']);
});

test('a withdrawal is not a loss', () => {
  expect(
    computePerformance([buildPoint('10000'), buildPoint('4000', '-6000')], 'ta125').returns,
  ).toEqual(['0', '0']);
});

test('a new account is compared with the benchmark only since it was funded', () => {
  const points = [
    buildPoint('0', '0', '1000'),
    buildPoint('0'),
    buildPoint('1050', '1000', '2020'),
  ];
  expect(computePerformance(trimUnfundedDays(points), 'ta125')).toMatchObject({
    returns: ['0', '5'],
    benchmarkReturns: ['0', '1'],
  });
});

test('the benchmark is measured from the same first point', () => {
  expect(
    computePerformance([buildPoint('1'), buildPoint('1', '0', '2100')], 'ta125').benchmarkReturns,
  ).toEqual(['0', '5']);
});
