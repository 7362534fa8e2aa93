import { once } from 'node:events';
import { createServer } from 'node:net';

const [SUBMIT, DELIVER, ENQUIRE_LINK, REPLY] = [0x04, 0x05, 0x15, 0x8000_0000];
const HEADER_BYTES = 16;

function packet(command, sequence, body) {
  const header = Buffer.alloc(HEADER_BYTES);
  [HEADER_BYTES + body.length, command, 0, sequence].forEach((value, index) =>
    header.writeUInt32BE(value, 4 * index),
  );
  return Buffer.concat([header, Buffer.from(body, 'latin1')]);
}

const sized = (bytes) => String.fromCharCode(bytes.length) + bytes;

function expiryReceipt(id) {
  const text = `id:${id} sub:001 dlvrd:000 submit date:2703010900 done date:2703010910 stat:EXPIRED err:000 text:`;
  const [addresses, isReceipt, unusedFields] = [
    '\0\x01\x01233240000000\0\x05\0School\0',
    '\x04',
    '\0'.repeat(8),
  ];
  // Kannel tells expiry from other failures only by these two optional fields.
  const [messageId, stateExpired] = [`\0\x1e\0${sized(`${id}\0`)}`, `\x04\x27\0${sized('\x03')}`];
  return addresses + isReceipt + unusedFields + sized(text) + messageId + stateExpired;
}

/** A network's SMS centre over SMPP 3.4, for phones that are all switched off: each message it takes expires. */
export async function startSmsCentre() {
  const server = createServer((socket) => {
    let unread = Buffer.alloc(0);
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      unread = Buffer.concat([unread, chunk]);
      while (unread.length >= HEADER_BYTES && unread.length >= unread.readUInt32BE(0)) {
        const [length, command, , sequence] = [0, 4, 8, 12].map((at) => unread.readUInt32BE(at));
        unread = unread.subarray(length);
        if (command >= REPLY) continue;
        socket.write(packet(REPLY + command, sequence, command === ENQUIRE_LINK ? '' : `${sequence}\0`));
        if (command === SUBMIT) socket.write(packet(DELIVER, sequence, expiryReceipt(sequence)));
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { port: server.address().port, close: () => void server.close() };
}
