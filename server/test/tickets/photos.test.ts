import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_PHOTO_BYTES } from '@workforce/domain';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import { toStoredPhoto } from '../../src/modules/photos/image';
import { type Isp, type Json, type Person, clientOf, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
afterEach(() => {
  server.clock.release();
});

let isp: Isp;
beforeEach(async () => {
  isp = await server.addIsp();
});

const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const jpeg = await picture().jpeg().toBuffer();

function form(bytes: Buffer, field = 'file') {
  const data = new FormData();
  data.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return data;
}
const upload = async (person: Person, bytes = jpeg, query = '') =>
  (await person.ok.post(`/photos${query}`, form(bytes))).key;
const attach = (person: Person, ticket: Json, photoKeys: string[]) =>
  person.post(`/tickets/${ticket.id}/notes`, { clientId: randomUUID(), text: 'See', photoKeys });
const storedKeys = async () =>
  (await server.sql(isp.organisation.id, sql`select key from photos`)).map(row => row.key);

it('stores a photo upright, at a modest size, without its metadata', async () => {
  const tagged = await picture(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 48/1 37/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();
  const reply = await isp.technician.get(`/photos/${await upload(isp.technician, tagged)}`);
  expect(reply.headers['content-type']).toBe('image/jpeg');
  const { width, height, exif, xmp, orientation } = await sharp(reply.bytes).metadata();
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 1024, height: 2048 });
});

it('judges a file by its content, not its name', async () => {
  await upload(isp.technician, await picture().png().toBuffer());
  await upload(isp.technician, await picture().webp().toBuffer());
  const large = await picture(800, 800).jpeg().toBuffer();
  for (const bytes of [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.from('plain text'),
    Buffer.alloc(0),
    large.subarray(0, large.length / 2),
    await picture().tiff().toBuffer(),
  ]) {
    expect((await isp.technician.post('/photos', form(bytes))).body.code).toBe('not_a_photo');
  }
  expect(await storedKeys()).toHaveLength(2);
});

it('takes 10 MB and refuses a byte more, or too many pixels', async () => {
  const technician = clientOf(await server.listen(), isp.technician.token);
  const send = async (bytes: Buffer) => {
    const { status, body } = await technician.post('/photos', form(bytes));
    return [status, body.message];
  };
  const padded = (size: number) => Buffer.concat([jpeg], size);
  expect(await send(padded(MAX_PHOTO_BYTES))).toEqual([200, undefined]);
  for (const size of [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES]) {
    expect(await send(padded(size))).toEqual([413, 'A photo may be 10 MB at most']);
  }
  const vast = Buffer.from(jpeg);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt16BE(30_000, frame + 5);
  vast.writeUInt16BE(30_000, frame + 7);
  expect(await send(vast)).toEqual([413, 'A photo may have 52 megapixels at most']);
  expect(await storedKeys()).toHaveLength(1);
});

it('says how to send a photo when the form is wrong', async () => {
  const type = { 'content-type': 'multipart/form-data; boundary=x' };
  const head = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const reply of [
    await isp.technician.post('/photos', form(jpeg, 'picture')),
    await isp.technician.post('/photos', { file: 'abc' }),
    await isp.technician.post('/photos'),
    await isp.technician.send('POST', '/photos', Buffer.from('no parts'), type),
    await isp.technician.send('POST', '/photos', Buffer.from(head), type),
  ]) {
    expect(reply).toMatchObject({ status: 400, body: { code: 'malformed' } });
  }
});

it('stores a repeated upload once, under its clientId', async () => {
  const key = randomUUID();
  const query = `?clientId=${key}`;
  expect(await upload(isp.technician, jpeg, query)).toBe(key);
  expect(await upload(isp.technician, jpeg, query)).toBe(key);
  expect((await isp.manager.post(`/photos${query}`, form(jpeg))).status).toBe(409);
  expect(await storedKeys()).toEqual([key]);
});

it('shows a photo to its uploader and to those who may see its ticket', async () => {
  const stranger = await isp.addStaff('field', { teamIds: [] });
  const key = await upload(isp.technician);
  const statuses = async () => {
    const people = [isp.technician, isp.manager, stranger];
    return (await Promise.all(people.map(one => one.get(`/photos/${key}`)))).map(r => r.status);
  };
  expect(await statuses()).toEqual([200, 404, 404]);
  const { body } = await attach(isp.technician, await isp.addTicket(), [key]);
  expect(body.events[0].photoKeys).toEqual([key]);
  expect(await statuses()).toEqual([200, 200, 404]);
});

it("attaches only one's own photo, and to one ticket", async () => {
  const [first, second] = [await isp.addTicket(), await isp.addTicket()];
  const key = await upload(isp.technician);
  expect((await attach(isp.manager, first, [key])).status).toBe(404);
  expect((await attach(isp.technician, first, [key])).status).toBe(200);
  expect((await attach(isp.technician, second, [key])).body.code).toBe('photo_in_use');
});

it('sweeps uploads that no note has claimed in 60 days', async () => {
  const [attached] = [await upload(isp.technician), await upload(isp.technician)];
  await attach(isp.technician, await isp.addTicket(), [attached]);
  server.clock.advance(59 * DAY_MS);
  await server.jobs.run('photoSweep');
  expect(await storedKeys()).toHaveLength(2);
  server.clock.advance(2 * DAY_MS);
  await server.jobs.run('photoSweep');
  expect(await storedKeys()).toEqual([attached]);
});

it("takes one organisation's photo while another's wait by the dozen", async () => {
  const neighbour = await server.addIsp();
  const slow = await picture(3000, 3000).png().toBuffer();
  const flood = Array.from({ length: 30 }, () => toStoredPhoto(neighbour.organisation.id, slow));
  const settled = Promise.allSettled(flood);

  const first = await Promise.race([
    toStoredPhoto(isp.organisation.id, jpeg).then(() => 'the quiet one'),
    flood[12]!.then(() => 'the flood'),
  ]);
  expect(first).toBe('the quiet one');
  const refused = (await settled).filter(({ status }) => status === 'rejected');
  expect(refused).toMatchObject(Array(4).fill({ reason: { status: 503 } }));
});
