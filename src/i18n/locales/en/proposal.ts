export const proposal = {
  title: 'Proposal',
  generate: 'Generate PDF',
  versions: 'Versions',
  chooseVersion: 'Opens the list of versions',
  version: 'Version {{version}}',
  newVersion: 'New version',
  validUntil: 'Valid until {{date}}',
  preview: 'Preview of version {{version}}',
  saveToFiles: 'Save to files',
  status: {
    pending: 'Pending',
    outdated: 'Outdated',
    expired: 'Expired',
  },
  outdated: 'The client’s details, the roof or the simulation have changed since this version.',
  empty: {
    title: 'No proposal yet',
    message: 'A proposal is generated from a simulation that has its consumption and cost.',
    readyMessage: 'The simulation is complete: generate the PDF to send to the client.',
  },
  missing: {
    title: 'This version was not created',
  },
  progress: {
    title: 'Generating the proposal',
    opening: 'Opening the PDF…',
    waitingTitle: 'Waiting for the server',
    waitingMessage:
      'The request is saved on this device and will complete when the connection returns. You can leave this screen.',
    saving: 'Saving the simulation',
    numbering: 'Laying out the pages',
    printing: 'Creating the PDF',
  },
  printFailed: {
    title: 'The PDF could not be created',
    message: 'This version is saved. Check the free space on the device, then try again.',
  },
  previewFailed: {
    title: 'The preview could not be shown',
    message: 'You can still share or save the PDF.',
  },
  uploadFailed: {
    message: 'The PDF is ready, but its copy could not be sent to the server.',
    retry: 'Send again',
  },
};
