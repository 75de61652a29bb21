export const reportForm = {
  form: { notes: 'Notes', noAnswer: 'No answer', changeSign: 'Change the sign' },
  photos: {
    camera: 'Camera',
    gallery: 'Gallery',
    position: 'Photo {{position}} of {{total}}',
    used: '{{used}} of {{limit}} photos in this report',
    full: 'This report has its {{limit}} photos. Remove one to add another.',
    leftOut_one: '{{count}} photo was left out: there is no room for more',
    leftOut_other: '{{count}} photos were left out: there is no room for more',
    notAdded: 'A photo could not be added. Check that it is a picture, and that the device has free space.',
    remove: { title: 'Remove this photo?', confirmLabel: 'Remove' },
    refused: {
      title: 'Roundbook may not use the camera',
      message: 'Allow the camera in your settings, or choose a photo from the gallery.',
      confirmLabel: 'Open settings',
    },
  },
  signature: {
    open: 'Tap to sign',
    signed: 'Signed',
    pad: 'Signature pad',
    here: 'Sign above the line',
    turn: 'Turn the phone for more room',
    signerName: 'Signer’s name',
  },
};
