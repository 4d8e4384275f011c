import { openShop } from '@mizan/tests/shop';
import { listedIds, openTeam } from '@mizan/tests/teamwork';

test("staff learn a colleague's name and role, and not their email", async () => {
  const { manager, cashier } = await openTeam();

  const { items } = await cashier.get('/colleagues', { search: 'مدير' });

  expect(items).toEqual([
    {
      id: manager.user.id,
      displayName: 'مدير الفرع',
      role: 'manager',
      branchIds: [manager.branchId],
      isSupportAgent: false,
      active: true,
    },
  ]);
});

test("another company's users are no colleagues", async () => {
  const { owner } = await openTeam();
  const stranger = await openShop({ server: owner.server });

  expect(await listedIds(stranger, '/colleagues')).toEqual([stranger.user.id]);
});
