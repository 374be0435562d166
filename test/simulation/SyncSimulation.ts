import assert from 'node:assert/strict';
import { noop, range } from 'es-toolkit';
import { createMemoryCloud, type MemoryCloud } from '../../dev/standIns/cloud';
import type { CloudError } from '../../src/services/cloudKitProtocol';
import { startSyncDevice, type SyncDevice } from '../helpers/data/SyncDevice';
import { flushPromises } from '../helpers/data/TestDevice';
import { SimulatedUser } from './SimulatedUser';
import { DEVICE_COUNT, type Step, type SyncHistory, type SyncStep } from './syncHistory';
import { SyncModel } from './SyncModel';

/** Less than the write delay, so that some requests have a write between them and some do not. */
const REQUEST_DURATION_MS = 15;

const suspendForever = () => new Promise<never>(noop);

interface Participant {
  device: SyncDevice;
  user: SimulatedUser;
  clockJumpMs: number;
}

/** Devices with the real stores, engine and adapter, on one in-memory cloud. */
export class SyncSimulation {
  readonly model = new SyncModel();
  private readonly participants: Participant[] = [];

  private constructor(readonly cloud: MemoryCloud) {}

  /** Returns a simulation whose devices share one list. */
  static async start({ limits, clockErrorsMs }: SyncHistory): Promise<SyncSimulation> {
    const simulation = new SyncSimulation(createMemoryCloud(limits));
    for (const [deviceIndex, clockErrorMs] of clockErrorsMs.entries()) {
      const device = await startSyncDevice(simulation.cloud, deviceIndex);
      device.clock.shiftTime(clockErrorMs);
      const user = new SimulatedUser(device, deviceIndex, simulation.model);
      simulation.participants.push({ device, user, clockJumpMs: 0 });
      simulation.observeWrites(deviceIndex);
    }
    simulation.getParticipant(0).user.createList();
    await simulation.syncAllDevices();
    return simulation;
  }

  getDevices(): SyncDevice[] {
    return this.participants.map(participant => participant.device);
  }

  async runStep(step: Step): Promise<void> {
    if (step.type === 'wait') {
      return this.advanceTime(step.durationMs);
    }
    if (step.type === 'cloudFault') {
      return this.injectCloudFault(step.fault);
    }
    const participant = this.getParticipant(step.deviceIndex);
    const { storage, clock, stores } = participant.device;
    switch (step.type) {
      case 'edit':
        return participant.user.performEdit(step);
      case 'sync':
        return this.runSyncStep(step);
      case 'kill':
        return this.killAndRestart(step.deviceIndex);
      case 'toggleSync':
        return stores.sync.setSyncEnabled(!stores.settings.getState().syncEnabled);
      case 'flushWrites':
        await stores.persistence.flushWrites();
        return;
      case 'toggleDiskFull':
        storage.faults.isDiskFull = !storage.faults.isDiskFull;
        return;
      case 'jumpClock':
        clock.shiftTime(step.offsetMs - participant.clockJumpMs);
        participant.clockJumpMs = step.offsetMs;
    }
  }

  async advanceTime(durationMs: number): Promise<void> {
    this.model.realTime += durationMs;
    this.getDevices().forEach(device => device.clock.advanceTime(durationMs));
    await flushPromises();
  }

  /** Clears every fault, then syncs each device once. Returns the number of records sent. */
  async syncAllDevices(): Promise<number> {
    this.cloud.getAccount().isFull = false;
    let sentRecordCount = 0;
    for (const deviceIndex of range(DEVICE_COUNT)) {
      const { device } = this.getParticipant(deviceIndex);
      device.storage.faults.isDiskFull = false;
      device.cloudDevice.sentRecordCount = 0;
      await device.stores.sync.setSyncEnabled(true);
      await this.confirmUploadIfAsked(device);
      assert.equal(device.getSyncPhase(), 'idle', 'A run without faults did not succeed.');
      sentRecordCount += device.cloudDevice.sentRecordCount;
    }
    return sentRecordCount;
  }

  private getParticipant(deviceIndex: number): Participant {
    const participant = this.participants[deviceIndex];
    assert.ok(participant, `There is no device at index ${deviceIndex}.`);
    return participant;
  }

  private async confirmUploadIfAsked(device: SyncDevice): Promise<void> {
    if (device.getSyncPhase() === 'needsConfirmation') {
      await device.stores.sync.confirmUpload();
    }
  }

  private injectCloudFault(fault: Extract<Step, { type: 'cloudFault' }>['fault']): void {
    const account = this.cloud.getAccount();
    if (fault === 'expireTokens') {
      account.zone?.expireTokens();
    } else if (fault === 'toggleFull') {
      account.isFull = !account.isFull;
    } else {
      account.removeZone(fault);
    }
  }

  /** Logs each successful write in the model. A write never completes if `shouldKill` is true. */
  private observeWrites(deviceIndex: number, shouldKill = () => false): void {
    const { faults } = this.getParticipant(deviceIndex).device.storage;
    faults.beforeCall = method => {
      if (method === 'setMany' && shouldKill()) {
        return suspendForever();
      }
      if (method === 'setMany' && !faults.isDiskFull) {
        this.model.logWrite(deviceIndex);
      }
    };
  }

  private async killAndRestart(deviceIndex: number): Promise<void> {
    const { device, user } = this.getParticipant(deviceIndex);
    this.model.logKill(deviceIndex);
    user.discardUndo();
    device.killApp();
    this.observeWrites(deviceIndex);
    await device.loadLibrary();
  }

  /** Opens the app on one device, which syncs or, with sync off, purges. */
  private async runSyncStep({ deviceIndex, interruptions, killAtWriteIndex }: SyncStep) {
    const { device } = this.getParticipant(deviceIndex);
    const replyErrors: CloudError[] = [];
    const recordErrors: CloudError[] = [];
    let isKilled = false;
    let writeIndex = -1;
    let requestIndex = -1;

    const interruptRequest = async () => {
      requestIndex += 1;
      device.clock.advanceTime(REQUEST_DURATION_MS);
      let requestError: CloudError | undefined;
      for (const { event } of interruptions.filter(other => other.requestIndex === requestIndex)) {
        if (event.type === 'edit') {
          this.getParticipant(event.deviceIndex).user.performEdit(event);
        } else if (event.type === 'syncOtherDevice' && event.deviceIndex !== deviceIndex) {
          await this.getParticipant(event.deviceIndex).device.syncNow();
        } else if (event.type === 'kill') {
          isKilled = true;
        } else if (event.type === 'failRequest') {
          requestError = { code: event.code, retryAfterSeconds: 0 };
        } else if (event.type === 'loseReply') {
          replyErrors.push({ code: event.code, retryAfterSeconds: 0 });
        } else if (event.type === 'failRecord') {
          recordErrors.push({ code: event.code });
        }
      }
      return isKilled ? suspendForever() : requestError;
    };

    await this.confirmUploadIfAsked(device);
    this.observeWrites(deviceIndex, () => {
      writeIndex += 1;
      isKilled ||= writeIndex === killAtWriteIndex;
      return isKilled;
    });
    device.cloudDevice.faults = {
      beforeRequest: method => (method === 'getAccount' ? undefined : interruptRequest()),
      afterRequest: () => replyErrors.pop(),
      beforeRecordSave: () => recordErrors.pop(),
    };
    await device.runBackgroundTasks();
    device.cloudDevice.faults = {};
    if (isKilled) {
      await this.killAndRestart(deviceIndex);
    } else {
      this.observeWrites(deviceIndex);
    }
  }
}
