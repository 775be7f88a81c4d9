import { bodyOf } from '../../test/apiClient.js';
import { buildTest } from '../../test/records.js';

export const PRIVATE_NOTE = 'Gate key is under the mat';

// Seen from the admin's organization. The admin comes last, because their call may use its target up.
export async function createCallers(server) {
  const [admin, connected, unconnected, noOrganization] = await Promise.all([
    server.createAdmin(),
    server.createAdmin(),
    server.createAdmin(),
    server.signIn(),
  ]);
  const [technician, removed] = await Promise.all([
    server.addTechnician(admin),
    server.addTechnician(admin),
    server.connect(admin, connected),
  ]);
  await bodyOf(admin.delete(`/org/members/${removed.member.id}`));
  const now = server.clock.now().toISOString();
  const tests = [
    buildTest({ notes: PRIVATE_NOTE, createdAt: now, updatedAt: now }),
  ];
  await bodyOf(
    admin.post('/sync', { memberId: admin.member.id, assets: [], tests }),
  );
  const { stranger } = server;
  return {
    stranger,
    noOrganization,
    removed,
    unconnected,
    connected,
    technician,
    admin,
  };
}
