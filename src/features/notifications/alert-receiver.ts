import type { Core } from '../../runtime/core';
import type { Collection } from '../../storage/collection';
import type { LocationService } from '../location/service';
import type { SensorService } from '../sensors/service';
import { type Alert, getTagTrayId, getTrayId } from './alert';
import type { AlertPresenter } from './alert-presenter';
import type { Inbox } from './inbox';
import { getPayloadKind, parseChannel, parsePayload, parseTag, type Payload, type PayloadKind } from './payload';
import type { PushMessage } from './push-channel';
import { createReceipts, getQueueStartSeconds, type Receipts, recordMessages } from './receipts';

export interface ReceiverDependencies {
  core: Core;
  inbox: Inbox;
  receipts: Collection<Receipts>;
  presenter: AlertPresenter;
  sensors: Pick<SensorService, 'sendAll'>;
  location: Pick<LocationService, 'sendCurrent'>;
}

interface ParsedMessage extends Omit<PushMessage, 'payload'> {
  payload: Payload;
  kind: PayloadKind;
  tag: string | undefined;
}

function parseMessage(message: PushMessage): ParsedMessage {
  const payload = parsePayload(message.payload);
  const kind = getPayloadKind(payload);
  const tag = kind === 'alert' || kind === 'clearNotification' ? parseTag(payload) : undefined;
  return { ...message, payload, kind, tag };
}

/** Turns one server's push messages into inbox records, tray notifications and commands. */
export class AlertReceiver {
  /** The tags of the direct messages since the channel opened. A delayed message with such a tag is outdated. */
  private readonly directTags = new Set<string>();

  constructor(
    private readonly dependencies: ReceiverDependencies,
    private readonly serverId: string,
  ) {}

  handleChannelOpen(): void {
    this.directTags.clear();
  }

  getQueueStartSeconds(): number {
    return getQueueStartSeconds(this.getReceipts());
  }

  /** Stores `pushMessages` with their receipts in one transaction, then shows them. Throws when storing fails. */
  receive(pushMessages: PushMessage[]): void {
    const { core, inbox, presenter } = this.dependencies;
    core.platform.notifications.pushService.acquireWakeLock();
    const { receipts, newMessages } = recordMessages(this.getReceipts(), pushMessages);
    if (newMessages.length === 0) return this.dependencies.receipts.put(receipts);

    const messages = newMessages.map(parseMessage);
    let addedIds: string[] = [];
    try {
      inbox.runUpdate(() => {
        this.dependencies.receipts.put(receipts);
        addedIds = this.store(messages);
      });
    } catch (error) {
      presenter.showProblem(this.serverId, 'storage', {
        title: "Couldn't save an alert from your home",
        message: 'Free some storage on this device.',
      });
      throw error;
    }

    this.runCommands(messages);
    const addedAlerts = addedIds.flatMap((id) => inbox.alerts.getById(id) ?? []);
    presenter.showNew(addedAlerts.filter(({ isRead }) => !isRead));
    for (const { tag, queuedAtSeconds } of messages) if (tag && queuedAtSeconds === null) this.directTags.add(tag);
  }

  private getReceipts(): Receipts {
    return this.dependencies.receipts.getById(this.serverId) ?? createReceipts(this.serverId);
  }

  private isOutdated({ tag, isDelayed }: ParsedMessage): boolean {
    return isDelayed && tag !== undefined && this.directTags.has(tag);
  }

  /** Returns the ids of the added alerts, of which a later message may have replaced some. */
  private store(messages: ParsedMessage[]): string[] {
    const { alerts } = this.dependencies.inbox;
    const alertsByTrayId = new Map(alerts.get().map((alert) => [getTrayId(alert), alert]));
    let sequenceNumber = alerts.get().reduce((greatest, alert) => Math.max(greatest, alert.sequenceNumber), 0);
    const addedIds: string[] = [];

    for (const message of messages) {
      const isOutdated = this.isOutdated(message);
      const previous = message.tag ? alertsByTrayId.get(getTagTrayId(this.serverId, message.tag)) : undefined;
      if (message.kind === 'clearNotification' && previous && !isOutdated) {
        alerts.update(previous.id, { isCleared: true, isRead: true });
      }
      if (message.kind !== 'alert' && message.kind !== 'unsupportedCommand') continue;
      // An outdated alert was either replaced by `previous`, or cleared before it arrived.
      if (isOutdated && previous && !previous.isCleared) continue;

      if (previous) alerts.remove(previous.id);
      sequenceNumber += 1;
      const alert = this.createAlert(message, sequenceNumber);
      alerts.put(alert);
      alertsByTrayId.set(getTrayId(alert), alert);
      addedIds.push(alert.id);
    }
    return addedIds;
  }

  private createAlert(message: ParsedMessage, sequenceNumber: number): Alert {
    const { crypto, scheduler } = this.dependencies.core.platform;
    const { payload, kind, queuedAtSeconds } = message;
    const isCleared = this.isOutdated(message);
    return {
      ...payload,
      // The data of a command can hold a tag, which must not affect an alert.
      data: kind === 'alert' ? payload.data : {},
      id: crypto.createUuid(),
      serverId: this.serverId,
      receivedAtMs: Math.min(scheduler.getTimeMs(), Math.round((queuedAtSeconds ?? Infinity) * 1000)),
      sequenceNumber,
      isRead: isCleared || kind !== 'alert',
      isCleared,
      imageUri: null,
      response: null,
    };
  }

  private runCommands(messages: ParsedMessage[]): void {
    const { core, sensors, location } = this.dependencies;
    const { log, platform } = core;
    const { tray } = platform.notifications;
    const getMessages = (kind: PayloadKind): ParsedMessage[] => messages.filter((message) => message.kind === kind);

    const clearedIds = getMessages('clearNotification').flatMap((message) =>
      message.tag && !this.isOutdated(message) ? [getTagTrayId(this.serverId, message.tag)] : [],
    );
    if (clearedIds.length > 0) log.catchErrors('clear_notification', tray.cancel(clearedIds));
    for (const { payload } of getMessages('removeChannel')) {
      if (payload.data.channel) log.catchErrors('remove_channel', tray.deleteChannel(parseChannel(payload).id));
    }
    if (getMessages('updateLocation').length > 0) {
      log.catchErrors('request_location_update', location.sendCurrent(this.serverId));
    }
    if (getMessages('updateSensors').length > 0) {
      log.catchErrors('command_update_sensors', sensors.sendAll(this.serverId));
    }
  }
}
