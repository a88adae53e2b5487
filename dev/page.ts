/** The frame of the two pages that exist only in development. `body` is HTML. */
export const devPage = (title: string, body: string) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title>
<style>
  body { margin: 0; background: #fafafa; color: #212121; font: 16px/1.4 Roboto, system-ui, sans-serif; }
  h1 { margin: 0; padding: 16px; background: #1976d2; color: #fff; font-size: 22px; }
  main { display: grid; gap: 12px; max-width: 640px; margin: 0 auto; padding: 24px 16px; }
  a { padding: 16px; border-radius: 16px; background: #fff; box-shadow: 0 1px 3px #0003;
      color: #616161; text-decoration: none; }
  a:hover { background: #e3f2fd; }
  b { display: block; color: #1565c0; font-size: 18px; }
</style>
<h1>${title}</h1><main>${body}</main></html>`;
