import { attachmentXml } from '../xml/documentXml';
import { readVerdict } from './replies';

test("a cleared invoice's QR is read from the XML that the authority gave back", () => {
  const references = attachmentXml('PIH', 'AAAA') + attachmentXml('QR', 'AQID');
  const xml = `<Invoice xmlns:cac="urn:cac" xmlns:cbc="urn:cbc">${references}</Invoice>`;

  const verdict = readVerdict({ status: 200, text: JSON.stringify({ clearedInvoice: btoa(xml) }) });

  expect(verdict).toEqual({ outcome: 'accepted', messages: [], cleared: { xml, qr: 'AQID' } });
});

test('a rejection that is not JSON is still a rejection', () => {
  expect(readVerdict({ status: 400, text: 'Invalid Request' }).outcome).toBe('rejected');
});
