import { screen } from '@testing-library/react-native';

import { advanceApp, fillField, press, pressInDialog, renderApp } from '@/testing/renderApp';

import { buildMember, createSupervisorServer, getRequestBodies, SERVER_ERROR } from './support';

async function renderTeam(url, { members = [buildMember()], isMailConfigured = true } = {}) {
  const server = createSupervisorServer();
  const items = [buildMember(server.user), ...members];
  server.http.onGet('/users').reply(() => [200, { items, isMailConfigured }]);
  server.http
    .onPatch('/users/budi')
    .reply(({ data }) => [200, Object.assign(items[1], JSON.parse(data))]);
  return renderApp({ server, url });
}

async function fillNewMember() {
  await fillField('Name', 'Budi');
  await fillField('Email', 'budi@example.com');
}

describe('TeamScreen', () => {
  it('tells a lone supervisor to add packers', async () => {
    await renderTeam('/admin/team', { members: [] });

    expect(screen.getByText('Add your packers')).toBeOnTheScreen();
  });

  it.each([
    [{ isInvited: true }, 'Invited'],
    [{ isInvited: true, hasMailFailed: true }, 'Email not sent'],
    [{ mustChangePassword: true }, 'Temporary password'],
    [{ isActive: false }, 'Deactivated'],
  ])('marks a member with %j as "%s"', async (fields, badge) => {
    await renderTeam('/admin/team', { members: [buildMember(fields)] });

    expect(screen.getByRole('button', { name: /Budi/ })).toHaveTextContent(badge, { exact: false });
  });

  it('finds a name typed without its accents', async () => {
    const names = ['Nguyễn Đức', 'Ana', 'Budi', 'Chai', 'Dewi', 'Eko'];
    const members = names.map((displayName) => buildMember({ id: displayName, displayName }));
    await renderTeam('/admin/team', { members });

    await fillField('Search by name or email', 'nguyen duc');

    expect(screen.getByText('Nguyễn Đức')).toBeOnTheScreen();
    expect(screen.queryByText('Ana')).toBeNull();
  });

  it('offers a retry when the team fails to load', async () => {
    const server = createSupervisorServer();
    server.http.onGet('/users').reply(() => SERVER_ERROR);

    await renderApp({ server, url: '/admin/team' });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('NewMemberScreen', () => {
  it('sends an invitation in the chosen language', async () => {
    const { server } = await renderTeam('/admin/team/new');
    server.http.onPost('/users').reply(201, { member: buildMember(), temporaryPassword: null });
    await fillNewMember();
    await press(/Language/);
    await press('Bahasa Indonesia', 'radio');

    await press('Send invitation');

    expect(getRequestBodies(server, 'post')).toEqual([
      {
        displayName: 'Budi',
        email: 'budi@example.com',
        role: 'packer',
        method: 'email',
        language: 'id',
      },
    ]);
    expect(screen.getByText(/invitation is on its way to budi@example.com/)).toBeOnTheScreen();
  });

  it('gives a temporary password when the server has no mail', async () => {
    const { server, services } = await renderTeam('/admin/team/new', { isMailConfigured: false });
    const access = { member: buildMember(), temporaryPassword: 'k7m2-q9xa-4b8c' };
    server.http.onPost('/users').reply(201, access);
    await fillNewMember();

    await press('Add to team');
    await press('Copy password');

    expect(getRequestBodies(server, 'post')).toMatchObject([{ method: 'temporary_password' }]);
    expect(services.clipboard.text).toBe('k7m2-q9xa-4b8c');
  });

  it('names each missing field and sends nothing', async () => {
    const { server } = await renderTeam('/admin/team/new');

    await press('Send invitation');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(getRequestBodies(server, 'post')).toEqual([]);
  });

  it('keeps the input when the email is in use', async () => {
    const { server } = await renderTeam('/admin/team/new');
    server.http.onPost('/users').reply(409, { code: 'email_in_use', message: 'email is in use' });
    await fillNewMember();

    await press('Send invitation');

    expect(screen.getByText(/Someone already signs in with this email/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Budi');
  });

  it('asks before discarding the input', async () => {
    const { getPathname } = await renderTeam('/admin/team');
    await press('Add a person');
    await fillNewMember();
    await advanceApp();

    await press('Back');
    const pathnameBeforeConfirmation = getPathname();
    await pressInDialog('Leave');

    expect([pathnameBeforeConfirmation, getPathname()]).toEqual(['/admin/team/new', '/admin/team']);
  });
});

describe('MemberScreen', () => {
  it('changes the role after a confirmation', async () => {
    await renderTeam('/admin/team/budi');

    await press(/Role/);
    await pressInDialog('Change role');

    expect(screen.getByText('Supervisor')).toBeOnTheScreen();
  });

  it('explains why the last supervisor cannot step down', async () => {
    const { server } = await renderTeam('/admin/team/mai');
    server.http.onPatch('/users/mai').reply(409, { code: 'last_supervisor', message: 'refused' });

    await press(/Role/);
    await pressInDialog('Change role');

    expect(screen.getByText(/The account needs a supervisor/)).toBeOnTheScreen();
  });

  it('offers reactivation after a deactivation', async () => {
    await renderTeam('/admin/team/budi');

    await press('Deactivate');
    await pressInDialog('Deactivate');

    expect(screen.getByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  });

  it('shows the temporary password of a reset', async () => {
    const { server } = await renderTeam('/admin/team/budi');
    const access = { member: buildMember(), temporaryPassword: 'k7m2-q9xa-4b8c' };
    server.http.onPost('/users/budi/password-reset').reply(200, access);

    await press('Give a temporary password');
    await pressInDialog('Reset');

    expect(screen.getByText('k7m2-q9xa-4b8c')).toBeOnTheScreen();
  });

  it('warns before it emails an address that may be made up', async () => {
    await renderTeam('/admin/team/budi', { members: [buildMember({ hasMailbox: false })] });

    await press('Email a reset link');

    expect(screen.getByText(/only if this mailbox really belongs to Budi/)).toBeOnTheScreen();
  });

  it('offers no email when the server has no mail', async () => {
    await renderTeam('/admin/team/budi', { isMailConfigured: false });

    expect(screen.queryByText('Email a reset link')).toBeNull();
    expect(screen.getByText('Give a temporary password')).toBeOnTheScreen();
  });
});
