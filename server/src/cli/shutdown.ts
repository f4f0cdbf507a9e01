/** Resolves at Ctrl+C or a service manager's stop. Listen before announcing that the server is up. */
export function stopRequested(): Promise<void> {
    return new Promise(resolve => {
        process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
    });
}
