import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

function defineDocumentsScene(name, expectedText, prepare) {
  defineScene(name, { userId: 'sanne', path: 'documents', prepare, expectedText });
}

async function pickFile(page, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Bestanden')]);
  await fileChooser.setFiles(file);
}

defineDocumentsScene('Documents', 'Huidig');
defineScene('Documents-expired', { userId: 'joost', path: 'documents', expectedText: 'Huidig' });
defineScene('Documents-empty', { userId: 'noor', path: 'documents', expectedText: 'Nog geen documenten' });
defineDocumentsScene('UploadSheet', 'logo.png', async (page) => {
  await clickButton(page, 'Document toevoegen');
  await clickControl(page, 'radio', 'Verzekering');
  await pickFile(page, 'assets/logo.png');
});
defineDocumentsScene('UploadSheet-refused', 'Dit bestand is leeg', async (page) => {
  await clickButton(page, 'Nieuwe versie uploaden');
  await pickFile(page, { name: 'polis.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) });
});
defineDocumentsScene('EditDocumentSheet', 'Document wijzigen', (page) => clickButton(page, 'Wijzigen'));
defineDocumentsScene('DeleteDocumentSheet', 'Document verwijderen?', (page) => clickButton(page, 'Verwijderen'));

for (const [name, documentId, expectedText] of [
  ['DocumentViewer', 'sanne-proof', 'Delen'],
  ['DocumentViewer-external', 'sanne-vog', 'PDF openen'],
  ['DocumentViewer-unavailable', 'joost-vog', 'Niet meer beschikbaar'],
]) {
  defineScene(name, { userId: 'sanne', path: `documents/${documentId}/versions/1`, expectedText });
}
