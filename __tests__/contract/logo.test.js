import { LOGO_BYTES } from '../../rules/accounts/logo.js';
import { bodyOf, outcomeOf } from '../../test/apiClient.js';
import { describeBothServers } from '../../test/bothServers.js';
import { jpegOf, pngOf, turned, uploadLogo } from '../../test/logos.js';

const PNG = pngOf(600, 240);
const JPEG = jpegOf(200, 100);

const withByteFlipped = (file, at) =>
  Buffer.from(file.map((byte, index) => (index === at ? ~byte : byte)));

describeBothServers(server => {
  const logoSeenBy = async user => (await bodyOf(user.get('/org/logo'))).logo;

  test('members fetch the logo, a pull has only its version, and a connection gets neither', async () => {
    const admin = await server.createAdmin();
    const technician = await server.addTechnician(admin);
    const other = await server.createAdmin();
    await server.connect(admin, other);

    const { organization } = await bodyOf(uploadLogo(admin, PNG));

    const version = organization.logoVersion;
    const base64 = PNG.toString('base64');
    expect(await logoSeenBy(technician)).toEqual({
      version,
      mediaType: 'image/png',
      base64,
    });
    const pulled = JSON.stringify(await bodyOf(technician.get('/sync')));
    expect(pulled).toContain(version);
    expect(pulled).not.toContain(base64);
    expect(await logoSeenBy(other)).toBeNull();
    expect(JSON.stringify(await bodyOf(other.get('/sync')))).not.toContain(
      version,
    );
    expect(await outcomeOf(technician.delete('/org/logo'))).toBe(
      '403 admin_only',
    );
  });

  test('it is changed and removed, and a JPEG may lie on its side', async () => {
    const admin = await server.createAdmin();
    await bodyOf(uploadLogo(admin, PNG));
    const first = await logoSeenBy(admin);

    await bodyOf(uploadLogo(admin, turned(jpegOf(240, 600))));
    const second = await logoSeenBy(admin);
    expect(second.mediaType).toBe('image/jpeg');
    expect(second.version).not.toBe(first.version);

    const { organization } = await bodyOf(admin.delete('/org/logo'));
    expect(organization.logoVersion).toBeNull();
    expect(await logoSeenBy(admin)).toBeNull();
  });

  test('a file is judged by its bytes, and a refused one changes nothing', async () => {
    const admin = await server.createAdmin();
    await bodyOf(uploadLogo(admin, PNG));
    const refusals = [
      [Buffer.alloc(0), '400 logo_not_png_or_jpeg'],
      [Buffer.from('<svg></svg>'), '400 logo_not_png_or_jpeg'],
      [Buffer.from('GIF89a'), '400 logo_not_png_or_jpeg'],
      ...[8, 20, PNG.length - 1].map(end => [
        PNG.subarray(0, end),
        '400 logo_damaged',
      ]),
      ...[3, 4, 5, JPEG.length - 2].map(end => [
        JPEG.subarray(0, end),
        '400 logo_damaged',
      ]),
      [withByteFlipped(PNG, PNG.length - 30), '400 logo_damaged'],
      [pngOf(601, 100), '400 logo_too_large'],
      [jpegOf(241, 241), '400 logo_too_large'],
      [Buffer.concat([PNG], LOGO_BYTES + 1), '400 logo_too_large'],
      [
        Buffer.concat([PNG], 2 * LOGO_BYTES),
        expect.stringMatching(/^4.. \w+_too_large/),
      ],
    ];

    for (const [file, outcome] of refusals) {
      expect(await outcomeOf(uploadLogo(admin, file))).toEqual(outcome);
    }
    expect((await logoSeenBy(admin)).base64).toBe(PNG.toString('base64'));
  });
});
