/** Drives the app by what a user sees, and the virtual module through `window.rig`. */
export class AppDriver {
  tapCount = 0;

  #repeatStart = null;

  constructor(page) {
    this.page = page;
    this.module = createRigProxy(page, 'module');
    this.radio = createRigProxy(page, 'radio');
  }

  /** `options` are the URL options of docs/development.md. */
  async open(options = {}) {
    await this.page.goto(`/?${new URLSearchParams({ panel: 'off', ...options })}`);
  }

  async connect() {
    await this.tap(/^LT-9/);
    await this.getText('Connected').waitFor();
  }

  async openConnected(options) {
    this.#repeatStart = () => this.openConnected(options);
    await this.open(options);
    await this.connect();
  }

  async openOffline(options) {
    this.#repeatStart = () => this.openOffline(options);
    await this.open(options);
    await this.tap('Continue without module');
  }

  /** Restarts the app, and returns to Home the way it was last opened. */
  restart() {
    return this.#repeatStart();
  }

  async openPad(padName, options) {
    await this.openConnected(options);
    await this.tap('Edit kit');
    await this.tap(new RegExp(`^${padName}`));
    await this.getText(/\d+ of \d+/).waitFor();
  }

  /** A string matches the whole accessible name. While a dialog is open, only it is searched. */
  getControl(name, role = 'button') {
    const scope = this.page.locator('[role=dialog], body:not(:has([role=dialog]))');
    return scope.getByRole(role, { name, exact: true });
  }

  /** Text on the screen in front. Covered screens and tabs stay mounted. */
  getText(text) {
    const uncovered = this.page.locator(':not([aria-hidden=true]:has([role=heading]) *)');
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).and(uncovered);
  }

  getValueField(sliderName) {
    return this.getControl(`${sliderName} value`, 'textbox');
  }

  async tap(name, role = 'button') {
    this.tapCount += 1;
    await this.getControl(name, role).click();
  }

  async typeValue(sliderName, text) {
    await this.getValueField(sliderName).fill(text);
    await this.getValueField(sliderName).press('Enter');
  }

  /** Presses the middle of `locator` and moves by an offset, leaving the pointer down. */
  async beginDrag(locator, offsetX, offsetY = 0) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 8 });
  }

  async drag(locator, offsetX, offsetY) {
    await this.beginDrag(locator, offsetX, offsetY);
    await this.page.mouse.up();
  }

  /** A pad of the module's edit buffer, or of a saved `slot`. */
  async readPad(padId, slot) {
    const kit = await (slot ? this.module.slot(slot) : this.module.kit());
    return kit.pads.find((pad) => pad.padId === padId);
  }
}

/** Forwards every method call to `window.rig[part]`. */
function createRigProxy(page, part) {
  const callInPage = (call) => window.rig[call.part][call.method](...call.args);
  const get =
    (_target, method) =>
    (...args) =>
      page.evaluate(callInPage, { part, method, args });
  return new Proxy({}, { get });
}
