const FRAME_ID = 'print-frame';

/** On the web expo-print ignores its HTML and prints the screen, so the document gets a frame of its own. */
export async function sendToPrinter(html: string): Promise<void> {
  // The last frame stays until now, since phones' browsers return from `print` while still reading it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.inert = true;
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
