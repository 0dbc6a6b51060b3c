import { type Print, pageOf } from './page';

let frame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, which stays until the next print because some browsers read it after `print` returns. */
export const print: Print = async (title, body) => {
  frame?.remove();
  const next = Object.assign(document.createElement('iframe'), {
    title,
    srcdoc: pageOf(title, body),
    tabIndex: -1,
    ariaHidden: 'true',
  });
  next.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame = next;
  await new Promise((resolve) => {
    next.onload = resolve;
    document.body.append(next);
  });
  next.contentWindow?.print();
};
