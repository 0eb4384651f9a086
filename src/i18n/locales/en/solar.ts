export const solar = {
  roof: 'Roof',
  drawRoof: 'Draw the roof',
  editRoof: 'Edit roof',
  viewRoof: 'View in 3D',
  faceCount_one: '{{count}} face',
  faceCount_other: '{{count}} faces',
  zoneCount_one: '{{count}} shade zone',
  zoneCount_other: '{{count}} shade zones',
  openSimulation: 'Open simulation',
  proposals: 'Proposals',
  noRoof: {
    title: 'Start with the roof',
    message: 'The simulation and the proposal become available once a roof face has panels.',
    viewerMessage: 'No roof has been drawn for this project yet, so there is no simulation.',
  },
};
