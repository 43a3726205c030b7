/** A display name without its final initial: "Mary Jo S." gives "Mary Jo". */
export function getFirstName(displayName: string): string {
    return displayName.replace(/ \S+$/, '');
}
