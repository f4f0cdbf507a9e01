import type {Command} from 'commander';

/** Prints a command's result: one JSON value under `--json`, and otherwise the text. */
export function print(command: Command, value: unknown, text: string): void {
    console.log(command.optsWithGlobals().json ? JSON.stringify(value) : printable(text));
}

/** Names come from files and phones, and must not be able to steer the terminal. */
export function printable(text: string): string {
    return text.replace(/[^\P{Cc}\n\t]/gu, ' ');
}
