import { useEffect, useImperativeHandle, useRef } from 'react';

import { PAGE_HTML } from './generated/pageHtml';
import type { ChartHostProps } from './protocol';

// A sandboxed frame has an opaque origin, which only the wildcard matches.
const TARGET_ORIGIN = '*';
// A frame whose color scheme differs from its content's is painted white until the chart is drawn.
const FRAME_STYLE = { width: '100%', height: '100%', border: 0, colorScheme: 'normal' };

export function ChartHost({ ref, label, onMessage }: ChartHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) =>
      frameRef.current?.contentWindow?.postMessage(JSON.stringify(message), TARGET_ORIGIN),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) onMessage(JSON.parse(event.data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={PAGE_HTML}
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
