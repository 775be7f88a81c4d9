import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppError } from '../../rules/support/appError.js';
import {
  applyConnection,
  selectMember,
  signOut,
} from '../../src/Store/account/session.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { renderApp } from '../../test/renderApp.jsx';
import { createStandInDevice } from '../../test/standInDevice.jsx';
import { createStandInServer } from '../../test/standInServer/index.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const button = name => screen.getByRole('button', { name });
const previewHtml = () => screen.getByTestId('report-view').props.html;
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

function vanRecords() {
  const van = buildAsset({
    name: 'Van 3',
    customerEmail: 'owner@example.com',
    customerPhone: '555-0100',
  });
  const createdAt = new Date(Date.now() + 1000).toISOString();
  return {
    assets: [van],
    tests: [buildTest({ assetId: van.id, createdAt, notes: 'Posts cleaned' })],
  };
}

async function openTest(options = vanRecords()) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByText('Van 3'));
  return app;
}

async function openPreview(options) {
  const app = await openTest(options);
  await app.user.press(screen.getByText(/^Preview the PDF/));
  return app;
}

async function openHeaderForm(options) {
  const app = await openPreview(options);
  await app.user.press(button('Edit the report header'));
  return app;
}

describe('the report’s actions', () => {
  test('hand the PDF to the system, offline, and claim only a save', async () => {
    const app = await openTest();
    const { user, device } = app;
    const pdf = expect.objectContaining({
      name: expect.stringMatching(/^Battery test report - Van 3 - .+\.pdf$/),
      paper: 'letter',
    });
    await app.setOnline(false);

    for (const action of ['Share', 'E-mail', 'Print']) {
      await user.press(button(action));
    }
    expect(device.sharing.shareFile).toHaveBeenCalledWith(pdf);
    expect(device.printer.print).toHaveBeenCalledWith(pdf);
    expect(device.sharing.composeMail).toHaveBeenCalledWith(
      {
        file: pdf,
        to: 'owner@example.com',
        subject: 'Battery test report: Van 3',
        body: expect.stringContaining('Battery: Good'),
      },
      expect.any(Function),
    );
    expect(screen.queryByText(/\bsent\b|PDF saved/i)).toBeNull();

    await user.press(button('Save PDF'));
    expect(device.files.save).toHaveBeenCalledWith(pdf);
    expect(screen.getByText('PDF saved')).toBeOnTheScreen();
  });

  test('say that the address was copied while the share sheet is still open', async () => {
    const { user, device } = await openTest();
    device.sharing.composeMail.mockImplementation(
      ({ to }, onCopied) => new Promise(() => onCopied(to)),
    );

    await user.press(button('E-mail'));

    expect(
      await screen.findByText(/^owner@example.com is copied/),
    ).toBeOnTheScreen();
  });

  test('include a text message to the customer, for which no PDF is made', async () => {
    const { user, device } = await openTest();

    await user.press(button('Text'));

    expect(device.sharing.composeText).toHaveBeenCalledWith(
      {
        to: '555-0100',
        body: expect.stringMatching(/Van 3.*Battery: Good/s),
      },
      expect.any(Function),
    );
    expect(device.files.makePdf).not.toHaveBeenCalled();
  });

  test('say nothing when the save dialog is cancelled', async () => {
    const { user, device } = await openTest();
    device.files.save.mockResolvedValueOnce(false);

    await user.press(button('Save PDF'));

    expect(device.files.save).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('PDF saved')).toBeNull();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('are busy while a PDF is made, and more taps make no other', async () => {
    const { device } = await openTest();
    let finish;
    device.files.makePdf.mockReturnValueOnce(
      new Promise(resolve => (finish = resolve)),
    );
    const taps = ['Share', 'Share', 'Print'].map(button);

    await act(async () => taps.forEach(tile => fireEvent.press(tile)));
    expect(button('Share')).toBeBusy();
    expect(button('Print')).toBeDisabled();

    await act(async () => finish({ name: 'report.pdf' }));
    expect(device.files.makePdf).toHaveBeenCalledTimes(1);
    expect(device.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(button('Share')).not.toBeBusy();
  });

  test('show a failure, and Retry repeats the action that failed', async () => {
    const { user, device } = await openPreview();
    device.files.makePdf.mockRejectedValueOnce(new AppError('pdf_failed'));

    await user.press(button('Print'));
    expect(device.printer.print).not.toHaveBeenCalled();
    await user.press(button('Retry'));

    expect(device.printer.print).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('leave no file behind after sign-out', async () => {
    const { user, device, store } = await openPreview();
    await user.press(button('Share'));
    device.files.clear.mockClear();

    await act(() => store.dispatch(signOut()));

    expect(device.files.clear).toHaveBeenCalled();
    expect(device.crashes.record).not.toHaveBeenCalled();
  });
});

test('a shared test’s report is its issuer’s, and goes when the connection does', async () => {
  const server = createStandInServer();
  const us = await server.createAdmin('Harbor Fleet');
  const them = await server.createAdmin('Northside Marine');
  await us.patch('/org', { contactLine: '12 Dock Road' });
  const connection = await server.connect(us, them);
  await uploadRecords(them, vanRecords());
  const { store } = await openPreview({ server, signedInAs: us });

  expect(previewHtml()).toContain('Northside Marine');
  expect(previewHtml()).not.toMatch(
    /Harbor Fleet|Dock Road|Posts cleaned|tested again by/,
  );

  await act(() =>
    store.dispatch(applyConnection({ ...connection, status: 'revoked' })),
  );
  expect(
    screen.getByText('This report is no longer available'),
  ).toBeOnTheScreen();
});

describe('Report header', () => {
  test('previews as an admin types, and the report then carries it', async () => {
    const { user, me } = await openHeaderForm();

    type('Organization name', '  Quayside  Batteries ');
    type('Contact line', '555-0142');
    type('Your display name', 'Bay 2');
    const preview = within(screen.getByLabelText('Preview'));
    expect(await preview.findByText('Quayside Batteries')).toBeOnTheScreen();
    expect(preview.getByText('Technician: Bay 2')).toBeOnTheScreen();
    await user.press(button('Save'));

    await screen.findByText('Report header saved');
    expect(previewHtml()).toMatch(/Quayside Batteries.+555-0142.+Bay 2/s);
    expect((await me.get('/me')).body.organization.contactLine).toBe(
      '555-0142',
    );
  });

  test('lets a technician change only their own name', async () => {
    const server = createStandInServer();
    const signedInAs = server.addTechnician(await server.createAdmin());
    const { user, store } = await openHeaderForm({
      server,
      signedInAs,
      ...vanRecords(),
    });

    expect(screen.queryByLabelText('Contact line')).toBeNull();
    type('Your display name', 'Bay 4');
    await user.press(button('Save'));

    await screen.findByText('Report header saved');
    expect(selectMember(store.getState()).displayName).toBe('Bay 4');
    expect(server.requests).not.toContain('PATCH /org');
  });

  test('refuses a line past its limit, and keeps what was typed when offline', async () => {
    const app = await openHeaderForm();

    type('Contact line', 'x'.repeat(121));
    await app.user.press(button('Save'));
    expect(await screen.findByText(/120/)).toBeOnTheScreen();

    await app.setOnline(false);
    type('Contact line', '555-0142');
    await app.user.press(button('Save'));
    expect(await screen.findByText(/offline|connection/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Contact line')).toHaveDisplayValue(
      '555-0142',
    );
  });

  test('starts on the region’s paper, and changes it offline', async () => {
    const device = createStandInDevice({ about: { locale: 'en-GB' } });
    const app = await openHeaderForm({ device, ...vanRecords() });
    await app.setOnline(false);

    expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
    await app.user.press(screen.getByRole('radio', { name: 'Letter' }));
    await app.user.press(button('Save'));
    await screen.findByText('Report header saved');
    await app.user.press(button('Print'));

    expect(device.files.makePdf).toHaveBeenCalledWith(
      expect.objectContaining({ paper: 'letter' }),
    );
  });
});

test('an admin who is demoted on Report header can still save their name', async () => {
  const app = await openHeaderForm();
  await app.type('Contact line', '555-0100');
  await app.type('Your display name', 'Bay 9');
  const other = await app.server.addTechnician(app.me);
  await app.me.patch(`/org/members/${other.member.id}`, { role: 'admin' });
  await other.patch(`/org/members/${app.me.member.id}`, { role: 'technician' });
  await app.sync();
  await app.press('Save');

  expect(await screen.findByText('Report header saved')).toBeOnTheScreen();
  expect(selectMember(app.store.getState()).displayName).toBe('Bay 9');
});
