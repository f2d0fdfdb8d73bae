import {boundsOf, metresBetween} from '@stridekin/core/track/geo';
import {linesWithEndsHidden, routeLines} from '@stridekin/core/track/lines';
import {LiveTrace, MAX_TRACE_POINTS} from '@stridekin/core/track/LiveTrace';
import {
  barePoint,
  forEachPoint,
  positionOf,
} from '@stridekin/core/track/points';
import {afterPause, at, BERLIN, expectNear, journey, laps} from './journeys';

const metresFromStart = lines =>
  lines.map(line =>
    line.map(place => Math.round(metresBetween(BERLIN, place))),
  );

test('distances are on the ellipsoid', () => {
  expectNear(metresBetween({lat: 0, lon: 0}, {lat: 0, lon: 1}), 111_319, 1);
  expectNear(
    metresBetween({lat: 44.5, lon: 7}, {lat: 45.5, lon: 7}),
    111_132,
    1,
  );
});

describe('drawn lines', () => {
  test('keep the turning point of an out-and-back, and nothing between', () => {
    expect(
      metresFromStart(
        routeLines([
          journey([
            [100, 4],
            [100, -4],
          ]),
        ]),
      ),
    ).toEqual([[0, 400, 0]]);
  });

  test('of a long run stay within the limit and keep its shape', () => {
    const points = laps(20_000, 3, 2000);
    const [line] = routeLines([points], 300);
    expect(line.length).toBeLessThanOrEqual(300);
    expect(boundsOf(line).latSpan).toBeCloseTo(boundsOf(points).latSpan, 3);
  });

  test('are none indoors', () => {
    expect(
      routeLines([[barePoint(at(0)), barePoint(at(60), 150, 60)]]),
    ).toEqual([]);
  });
});

describe('hiding the ends', () => {
  test('removes 200 m and the margin, also where the route passes home', () => {
    const route = [
      journey([
        [250, 4],
        [500, -4],
      ]),
    ];
    expect(metresFromStart(linesWithEndsHidden(route, 50))).toEqual([
      [252, 1000, 252],
      [252, 748],
    ]);
  });

  test('leaves nothing of a run round the block', () => {
    expect(linesWithEndsHidden([laps(600, 3, 90)], 0)).toEqual([]);
  });
});

describe('the live trace', () => {
  const traceOf = route => {
    const trace = new LiveTrace('km');
    forEachPoint(route, (point, startsStretch) =>
      trace.add(point, startsStretch),
    );
    return trace;
  };

  test('stays small, and keeps the start, pauses and splits', () => {
    const first = laps(10_000, 3, 800);
    const trace = traceOf([first, afterPause(first, 60, [[500, 3]], 900)]);
    const lines = trace.lines(BERLIN);
    expect(lines.flat().length).toBeLessThanOrEqual(MAX_TRACE_POINTS);
    expect(lines[0][0]).toEqual(positionOf(first[0]));
    expect(lines.map(line => line.at(-1))).toEqual([
      positionOf(first.at(-1)),
      BERLIN,
    ]);
    expect(trace.splits.filter(split => split.end)).toHaveLength(31);
  });

  test('stays small through any number of pauses', () => {
    const stretches = laps(2000, 3, 800).map(point => [point]);
    expect(traceOf(stretches).lines().flat().length).toBeLessThanOrEqual(
      MAX_TRACE_POINTS,
    );
  });
});
