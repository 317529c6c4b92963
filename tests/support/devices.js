/** Real app runtimes, without components, that talk to the test server. */
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { getAdapter } from "axios";
import { io } from "socket.io-client";

import createFakeServices from "../../dev/fakes";
import createFakeStorage from "../../dev/fakes/storage";
import { signInWithoutCode } from "../../dev/testLogin";
import { sendApiRequest } from "../../state/apiRequests";
import { getRuntime, registerBackgroundTasks } from "../../state/runtime";
import { selectEntities, selectEntity } from "../../state/sync/selectors";

const WAIT_TIMEOUT_MS = 20_000;

const runningDevices = new Set();

afterEach(() => runningDevices.forEach((device) => device.killApp()));

export function createServerTransport() {
  return {
    apiUrl: process.env.TEST_API_URL,
    sendHttpRequest: getAdapter("http"),
    createSocket: io,
  };
}

export async function waitUntil(predicate) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) {
      throw new Error(`condition is still false after ${WAIT_TIMEOUT_MS} ms: ${predicate}`);
    }
    await sleep(5);
  }
}

export class Device {
  constructor(transport = createServerTransport()) {
    this.transport = transport;
    this.storage = createFakeStorage();
  }

  /** `configureServices(services)` runs before the app starts. */
  launchApp({ network = "online", configureServices } = {}) {
    this.services = createFakeServices({ transport: this.transport, storage: this.storage });
    this.setNetwork(network);
    configureServices?.(this.services);
    registerBackgroundTasks(this.services);
    this.runtime = getRuntime(this.services);
    runningDevices.add(this);
    return this.runtime.ready;
  }

  /** Stops the app at once: writes that have not reached storage are lost. */
  killApp() {
    this.storage = createFakeStorage(this.storage.values);
    this.runtime.stopRuntime();
    this.setNetwork("offline");
    runningDevices.delete(this);
  }

  async restartApp(options) {
    const { network } = this.services.system.getState();
    await this.runtime.flushStorage();
    this.killApp();
    await this.launchApp({ network, ...options });
  }

  setNetwork(network) {
    this.services.system.setState({ network });
  }

  dispatch(action) {
    return this.runtime.store.dispatch(action);
  }

  getState() {
    return this.runtime.store.getState();
  }

  getEntity(collectionName, id) {
    return selectEntity(this.getState(), collectionName, id);
  }

  listEntities(collectionName) {
    return selectEntities(this.getState(), collectionName);
  }

  sendRequest(request) {
    return this.dispatch(sendApiRequest(request));
  }

  /** Sends the queue and fetches a snapshot. */
  requestSync() {
    return this.runtime.syncEngine.requestSync();
  }

  async signIn(displayName, email = `${randomUUID()}@example.com`) {
    this.user = await this.dispatch(signInWithoutCode({ email, displayName }));
    await waitUntil(() => this.getState().connection.isSocketConnected);
    await this.requestSync();
  }
}

/** Starts a device that is signed in to a new account, or to the account of `email`. */
export async function startDevice(displayName, { email, transport, ...launchOptions } = {}) {
  const device = new Device(transport);
  await device.launchApp(launchOptions);
  await device.signIn(displayName, email);
  return device;
}
