import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { cannedAssistant } from './cannedAssistant';

export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

/** Puts an `AssistantClient` behind the chat-completions protocol, for a production build to call. */
export async function startModelServer() {
  const server = createServer(async (req, res) => {
    try {
      const {
        messages,
        response_format: { json_schema: format },
      } = await json(req);
      const answer = await model.assistant.answer({
        name: format.name,
        messages,
        jsonSchema: format.schema,
      });
      const message = { role: 'assistant', content: JSON.stringify(answer) };
      res
        .setHeader('Content-Type', 'application/json')
        .end(JSON.stringify({ choices: [{ index: 0, message, finish_reason: 'stop' }] }));
    } catch {
      res.writeHead(500).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const model = {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    /** A test may put another in its place. */
    assistant: cannedAssistant,
    stop: () => server.close().closeAllConnections(),
  };
  return model;
}
