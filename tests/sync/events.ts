import { isOfflineAtom } from '../../app/src/data/atoms';
import { signOut, startSession } from '../../app/src/data/session';
import { submit } from '../../app/src/data/submit';
import { RESTOCK } from './company';
import { carry, deliverStray } from './network';
import { compose } from './records';
import { labelOf, noteDiscard, noteSave } from './tally';

const KINDS = [
  'invoice',
  'invoice',
  'invoice',
  'invoice',
  'voucher',
  'voucher',
  'expense',
  'party',
];

async function save(world, phone, record) {
  const earlier = await phone.workspace().outbox.find(record.body.id);
  const saving = submit(phone.workspace(), record, phone.app.store.get(isOfflineAtom));
  noteSave(world.tally, record, earlier, saving);
  world.story.push(`  ${record.kind} ${record.body.id} ${labelOf(record)}`);

  // The editor stays up until the save answers.
  const workspace = phone.workspace();
  const closeEditor = () => world.busy.delete(workspace);
  world.busy.add(workspace);
  saving.then(closeEditor, closeEditor);
}

async function pickEntry({ random }, phone, states) {
  const entries = await phone.workspace().outbox.list(states);
  return entries.length > 0 ? random.pick(entries) : undefined;
}

/** What someone who is signed in does on a phone. */
const acts = {
  async saveNew(world, phone) {
    await save(world, phone, await compose[world.random.pick(KINDS)](world, phone));
  },
  // A sent entry too, as from an editor that was opened before it left.
  async editQueued(world, phone) {
    const entry = await pickEntry(world, phone, ['waiting', 'sent', 'refused']);
    if (entry) await save(world, phone, await compose[entry.kind](world, phone, entry.body.id));
  },
  async editWhileItSyncs(world, phone) {
    const workspace = phone.workspace();
    const entry = await pickEntry(world, phone, ['waiting']);
    if (!entry) return;
    const edited = await compose[entry.kind](world, phone, entry.body.id);
    await carry(world, phone, { count: 6, risk: 0.2 });
    if (phone.workspace() === workspace) await save(world, phone, edited);
  },
  async sendAgain(world, phone) {
    const entry = await pickEntry(world, phone, ['refused']);
    if (entry) await save(world, phone, entry);
  },
  async discardQueued(world, phone) {
    const entry = await pickEntry(world, phone, ['waiting', 'sent', 'refused']);
    if (!entry) return;
    const noteIt = () => noteDiscard(world.tally, entry);
    await phone
      .workspace()
      .outbox.discard(entry.body.id)
      .then(noteIt, () => undefined);
  },
  async reopenDraft(world, phone) {
    const drafts = world.server.rows('select id from documents where number is null order by seq');
    if (drafts.length > 0) {
      await save(world, phone, await compose.invoice(world, phone, world.random.pick(drafts).id));
    }
  },
  async adoptQueue(_world, phone) {
    const { outbox, sync } = phone.workspace();
    const [queue] = await outbox.listOthers();
    if (!queue || phone.user().role !== 'owner') return;
    await outbox.adopt(queue.userId);
    void sync();
  },
  pullToRefresh: (_world, phone) => void phone.workspace().sync(),
  signOut: (_world, phone) => void signOut(phone.app),
};

const happenings = {
  weakSignal: (world, phone) => carry(world, phone, { count: 6, risk: 0.5 }),
  goodSignal: (world, phone) => carry(world, phone, { count: world.random.between(1, 8), risk: 0 }),
  timePasses: ({ random, advanceTime }) => advanceTime(random.pick([1000, 5000, 5000, 21_000])),
  restartApp: (_world, phone) => phone.restart(),

  async strayArrives(world) {
    const { strays, random } = world;
    if (strays.length > 0) {
      await deliverStray(world, strays.splice(random.between(0, strays.length - 1), 1)[0]);
    }
  },
  changeRole(world) {
    const { random, company } = world;
    return changeUser(world, random.pick(company.employees), {
      role: random.pick(['staff', 'manager']),
      branchIds: random.chance(0.4) ? company.branchIds : [random.pick(company.branchIds)],
    });
  },
  async revokeTokens(world) {
    const employee = world.random.pick(world.company.employees);
    await changeUser(world, employee, { active: false });
    await changeUser(world, employee, { active: true });
  },
};

function changeUser({ server, company }, user, changes) {
  return server.write(company.ownerToken, 'PATCH', `/users/${user.id}`, changes);
}

/** Gives everyone every branch and every shelf more stock, so that a refused request could now pass. */
export async function removeObstacles(world) {
  const { server, company } = world;
  const { branchIds, productIds, ownerToken } = company;
  for (const employee of company.employees) await changeUser(world, employee, { branchIds });
  for (const productId of productIds) {
    for (const branchId of branchIds) {
      const delivery = { productId, branchId, qty: RESTOCK, reason: 'جرد' };
      await server.write(ownerToken, 'POST', '/stock-adjustments', delivery);
    }
  }
}

const weights = {
  saveNew: 12,
  weakSignal: 12,
  timePasses: 5,
  goodSignal: 4,
  editQueued: 3,
  strayArrives: 2,
};
const deck = Object.keys({ ...acts, ...happenings }).flatMap((name) =>
  Array(weights[name] ?? 1).fill(name),
);

export async function signIn({ server }, phone, user) {
  await startSession(phone.app, await server.signIn(user));
  void phone.workspace().sync();
}

export async function playOneEvent(world, phone) {
  const { random, phones, company, story, busy } = world;
  const name = random.pick(deck);
  story.push(`phone ${phones.indexOf(phone)}: ${name}`);

  if (name in happenings) await happenings[name](world, phone);
  else if (!phone.workspace()) {
    await signIn(world, phone, random.pick([company.owner, ...company.employees]));
  } else if (!busy.has(phone.workspace())) await acts[name](world, phone);
}
