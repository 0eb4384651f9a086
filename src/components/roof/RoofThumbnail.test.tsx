import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { roofColors } from '@/theme/roofColors';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { createRoofFaceFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { RoofThumbnail } from './RoofThumbnail';

/** Returns the number of panels in each path that is filled with the panel colour. */
function listPanelCounts(): number[] {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(({ props }) => props.fill === roofColors.panelCell)
    .map(({ props }) => props.d.match(/Z/g).length);
}

function createServer() {
  const server = new InMemoryServer();
  const projectId = server.createRecord('project', PROJECT_FIELDS);
  server.createRecord('roofFace', { ...createRoofFaceFields(projectId), panelCount: 10 });
  return { server, projectId };
}

test('the panels of a face are drawn as one path', async () => {
  const { server, projectId } = createServer();

  await renderWithSync(<RoofThumbnail projectId={projectId} />, { server });

  expect(listPanelCounts()).toEqual([10]);
});

test('a project without a roof gets a drawing without panels', async () => {
  const { server } = createServer();
  const otherProjectId = server.createRecord('project', PROJECT_FIELDS);

  await renderWithSync(<RoofThumbnail projectId={otherProjectId} />, { server });

  expect(listPanelCounts()).toEqual([]);
});
