import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export function commandPath(name) {
  return fileURLToPath(new URL(`../../bin/${name}.js`, import.meta.url));
}

// The production entry in a process of its own, as an operator runs it.
export async function startServerProcess(env) {
  const child = spawn(process.execPath, [commandPath("start")], { env, stdio: ["ignore", "pipe", "inherit"] });
  const log = createInterface({ input: child.stdout });
  const exitCode = once(child, "exit").then(([code]) => code);

  // The next log entry with this message.
  function logged(message) {
    return new Promise((resolve, reject) => {
      log.on("line", (line) => {
        const entry = JSON.parse(line);
        if (entry.msg === message) resolve(entry);
      });
      log.once("close", () => reject(new Error(`The server exited before it logged "${message}"`)));
    });
  }

  // Gives the exit code, for a caller that wants to wait for it.
  function kill(signal) {
    child.kill(signal);
    return exitCode;
  }

  const { port } = await logged("Listening");
  return { url: `http://${env.HOST}:${port}`, pid: child.pid, logged, exitCode, kill };
}
