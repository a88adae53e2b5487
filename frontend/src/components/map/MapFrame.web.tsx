export function MapFrame({ html }: { html: string }) {
  // A new frame each time: reusing one would add a step to the browser's Back button.
  return <iframe key={html} title="Map" srcDoc={html} tabIndex={-1} style={style} />;
}

const style = { width: '100%', height: '100%', border: 0 };
