import {
  canFail,
  isOpen,
  isRequest,
  nextStatus,
  SECOND,
  sharesStop,
  takesProof,
  type TaskStatus,
} from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { type App, Device } from './device.ts';
import { chatOnTheRoad, meetDemands } from './doorstep.ts';
import { addFaults } from './faults.ts';
import { keyOfPicture, pictureOf } from './pictures.ts';
import { ADDRESS, PASSWORD } from './server.ts';
import type { NotedTap, World } from './world.ts';

/** Whoever holds one phone. They act on what its screen shows, and note each tap in the world's own record. */
export class Rider {
  readonly device: Device;
  app: App | undefined;
  /** Who should be signed in. Changing it hands the phone over. */
  agentId: string;
  readonly #world: World;
  /** By assignment: the pictures that the screen has shown in its proof so far. */
  readonly #shownPictures = new Map<string, string[]>();

  constructor(world: World, name: string, agentId: string) {
    this.#world = world;
    this.agentId = agentId;
    this.device = new Device(name, world.time, world.server, () => world.dice.next());
    addFaults(world, this);
    void this.#useApp();
  }

  #cancelReopening = (): void => {};

  killApp(): void {
    const { time, dice } = this.#world;
    this.device.kill();
    this.app = undefined;
    this.#cancelReopening();
    this.#cancelReopening = time.after(dice.between(SECOND, 20 * SECOND), () => void this.#useApp());
  }

  resume(): void {
    this.app?.resume();
  }

  async #useApp(): Promise<void> {
    const { time, dice } = this.#world;
    const app = await this.device.openApp().catch((error: unknown) => void this.device.errors.push(error));
    if (!app) return this.killApp();
    this.app = app;
    while (this.app === app) {
      await this.#act(app).catch((error: unknown) => this.device.errors.push(error));
      await time.wait(dice.pick([100, 2 * SECOND, 10 * SECOND, 25 * SECOND]) ?? 0);
    }
  }

  async #act(app: App): Promise<void> {
    const { dice, agents, hasFaults } = this.#world;
    const login = app.view.login();
    if (login && login.account !== `${ADDRESS} ${this.agentId}`) return app.signOut();
    if (login?.state !== 'active') {
      const identifier = agents.find(({ agent }) => agent.id === this.agentId)?.agent.email ?? '';
      if (login) this.device.errors.push(new Error(`${identifier} was signed out in mid-shift`));
      const result = await app.clientFor(ADDRESS)('POST /auth/login', { body: { identifier, password: PASSWORD } });
      return result.kind === 'ok' ? app.signIn(ADDRESS, result.value) : undefined;
    }

    const shown = app.view.currentTasks();
    if (shown.some(({ agentId }) => agentId !== this.agentId)) throw new Error("Another agent's task is on the screen");
    const open = hasFaults ? shown.filter(({ status }) => isOpen(status)) : [];
    const task = open.find(isRequest) ?? dice.pick(open.slice(0, 3));
    if (task) await this.#work(app, task);
    if (hasFaults) await chatOnTheRoad(this.#world, app, login.account.slice(ADDRESS.length + 1));
    if (app.view.agent()?.available === false) await app.setDuty({ available: true });
  }

  async #work(app: App, task: ShownTask): Promise<void> {
    const { dice, taps } = this.#world;
    const { agentId, assignmentId } = task;
    const status = this.#chooseStep(task);
    const isProof = takesProof(status);
    const others = app.view
      .currentTasks()
      .filter((other) => other.assignmentId !== assignmentId && sharesStop(task, other));
    const tasks = [
      task,
      ...(others.length > 0 && dice.oneOf({ 'Taps for several parcels': 0.2 }) ? others.slice(0, 2) : []),
    ];
    const alongWith = tasks.slice(1).map((other) => other.assignmentId);
    for (const each of tasks) await meetDemands(this.#world, app, each, status);
    if (isProof) {
      for (let left = dice.between(1, 2); left > 0; left--) await this.#takePicture(app, task);
      const { photos, signature } = app.view.draft(assignmentId);
      for (const name of photos.concat(signature ?? []))
        this.#world.pictures.get(keyOfPicture(agentId, name))?.push(...alongWith);
    }

    const note = `tap ${this.device.newId()}`;
    const noted = [assignmentId, ...alongWith].map((id) => {
      const pictures = (isProof && this.#shownPictures.get(id)) || [];
      const tap: NotedTap = { agentId, assignmentId: id, status, pictures, confirmed: false };
      taps.set(`${note} ${id}`, tap);
      // If the app dies now, nobody knows whether this tap took the pictures or the next will.
      if (isProof) this.#shownPictures.delete(id);
      return tap;
    });
    const confirmed =
      isRequest(task) && status === 'accepted'
        ? (await app.acceptRequest(task)).kind === 'ok'
        : (await app.step({ assignmentId, alongWith, status, note })).kind === 'queued';
    for (const tap of noted) tap.confirmed = confirmed;
  }

  #chooseStep({ status }: ShownTask): TaskStatus {
    const isUnlucky = this.#world.dice.next() < 0.02;
    if (isUnlucky) return canFail(status) ? 'failed' : 'declined';
    return nextStatus(status) ?? status;
  }

  async #takePicture(app: App, { agentId, assignmentId }: ShownTask): Promise<void> {
    const { photos, signature } = app.view.draft(assignmentId);
    if (photos.length > 2) return;
    const name = `${this.device.newId()}.png`;
    const isSignature = !signature && this.#world.dice.next() < 0.4;
    this.#world.pictures.set(keyOfPicture(agentId, name), [assignmentId]);
    await app.keepFile(name, pictureOf(name));
    await app.changeDraft(assignmentId, (draft) =>
      isSignature ? { signature: name } : { photos: [...draft.photos, name] },
    );
    this.#shownPictures.set(assignmentId, [...(this.#shownPictures.get(assignmentId) ?? []), name]);
  }
}
