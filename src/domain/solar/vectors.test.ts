import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  computeReadyStudy,
  createSouthFace,
  STUDY_PROJECT,
} from '../../../dev/testing/solarFixtures';

const VECTOR_DIRECTORY = 'testdata/solar';

interface Vector {
  name: string;
  departement: string;
  panelWp: number;
  systemLossPct: number;
  faces: { tilt: number; azimuth: number; panelCount: number }[];
  expected: { annualKWh: number; tolerancePct: number };
}

const vectors = readdirSync(VECTOR_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap(
    (fileName) => JSON.parse(readFileSync(join(VECTOR_DIRECTORY, fileName), 'utf8')) as Vector[],
  );

test.each(vectors)('$name', ({ departement, panelWp, systemLossPct, faces, expected }) => {
  const { production } = computeReadyStudy(
    { panelWp, systemLossPct },
    {
      project: { ...STUDY_PROJECT, departement },
      faces: faces.map((face, index) => createSouthFace({ ...face, id: `face-${index}` })),
    },
  );

  expect(Math.abs(production.annualKWh - expected.annualKWh)).toBeLessThanOrEqual(
    (expected.annualKWh * expected.tolerancePct) / 100,
  );
});
