// React Native's own Modal, over a host that keeps UIKit's rules on iOS.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.mock('react-native/Libraries/Modal/RCTModalHostViewNativeComponent', () => {
  const { createContext, createElement, use, useEffectEvent, useLayoutEffect, useState } = require('react');
  const isIos = require('react-native').Platform.OS === 'ios';
  const Presenter = createContext({ isPresenting: false });

  function ModalHost({ visible, onShow, onDismiss, children }: any) {
    const presenter = use(Presenter);
    const [own] = useState({ isPresenting: false });
    const shown = useEffectEvent(() => onShow?.());
    const dismissed = useEffectEvent(onDismiss);
    useLayoutEffect(() => {
      if (!visible) return;
      if (isIos && presenter.isPresenting) console.error('An iPhone refuses a modal beside another.');
      presenter.isPresenting = true;
      shown();
      return () => {
        if (isIos && own.isPresenting) console.error('An iPhone keeps a modal that is closed under another.');
        setTimeout(() => {
          presenter.isPresenting = false;
          dismissed();
        });
      };
    }, [visible]);
    return createElement('Modal', null, createElement(Presenter, { value: own }, children));
  }
  return { __esModule: true, default: ModalHost };
});
