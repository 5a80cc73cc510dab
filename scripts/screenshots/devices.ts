export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, deviceScaleFactor: 2 },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, deviceScaleFactor: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, deviceScaleFactor: 1 },
};

export type DeviceName = keyof typeof DEVICES;
