/** Makes this page's API requests and sockets fail while the simulated phone is offline. */
export const installNetworkSwitch = store => {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (store.getState().isOnline) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(...socketArguments) {
      if (!store.getState().isOnline) {
        throw new Error('The simulated device is offline');
      }
      super(...socketArguments);
      const unsubscribe = store.subscribe(
        state => state.isOnline,
        () => this.close(),
      );
      this.addEventListener('close', unsubscribe);
    }
  };
};
