const STEPS = 1000;

/** Shows a bar on standard error while `work` runs, if a person is watching it. */
export async function withProgress<T>(
    lastStep: string,
    work: (onProgress?: (fraction: number) => void) => Promise<T>,
): Promise<T> {
    if (!process.stderr.isTTY) {
        return work();
    }
    const {default: progress} = await import('cli-progress');
    const bar = new progress.SingleBar({format: '[{bar}] {percentage}% {step}', clearOnComplete: true, linewrap: true});
    bar.start(STEPS, 0, {step: 'Lendo os arquivos...'});
    return work(fraction => {
        const done = Math.round(fraction * STEPS);
        bar.update(done, done === STEPS ? {step: lastStep} : {});
    }).finally(() => bar.stop());
}
