/** In groups of four, as it is printed and read out. */
export function formatAccessKey(accessKey: string): string {
    return accessKey.replace(/.{4}(?=.)/g, '$& ');
}
