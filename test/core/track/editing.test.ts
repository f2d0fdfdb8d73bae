import {barePoint} from '@stridekin/core/track/points';
import {rescaleRoute} from '@stridekin/core/track/rescale';
import {routeSplits} from '@stridekin/core/track/splits';
import {routeTotals} from '@stridekin/core/track/totals';
import {trimRoute} from '@stridekin/core/track/trim';
import {afterPause, at, journey} from './journeys';

describe('trimming', () => {
  const first = journey([[100, 3]]);
  const route = [
    first,
    afterPause(first, 50, [
      [100, 3],
      [300, 20],
    ]),
  ];

  test('drops the drive home, and keeps the pause', () => {
    const trimmed = trimRoute(route, at(10.5), at(250));
    expect(trimmed).toHaveLength(2);
    expect(routeTotals(trimmed)).toMatchObject({
      distanceM: 568.5,
      movingS: 189.5,
      elapsedS: 239.5,
    });
  });

  test('twice is the same as once', () => {
    const once = trimRoute(route, at(10.5), at(200.5));
    expect(trimRoute(once, at(10.5), at(200.5))).toEqual(once);
  });

  test('to a span outside the recording leaves nothing', () => {
    expect(trimRoute(route, at(110), at(140))).toEqual([]);
    expect(trimRoute(route, at(60.5), at(30.5))).toEqual([]);
  });
});

describe('rescaling', () => {
  const timesAt = (route, distanceM) =>
    routeSplits(rescaleRoute(route, distanceM), 'km').map(
      split => split.durationS,
    );

  test('keeps the changes of pace', () => {
    expect(
      timesAt(
        [
          journey([
            [400, 2],
            [200, 4],
          ]),
        ],
        2000,
      ),
    ).toEqual([400, 200]);
  });

  test.each([0, 12])(
    'spreads the distance evenly when only %i m was sensed',
    sensedM => {
      const points = [
        barePoint(at(0)),
        barePoint(at(10), sensedM, 10),
        barePoint(at(600), sensedM, 10),
      ];
      expect(timesAt([points], 2000)).toEqual([300, 300]);
    },
  );
});
