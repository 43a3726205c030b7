/** The `YYYY-MM-DD` date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    const [month, day, year] = formatter.format(instant).split('/');
    return `${year}-${month}-${day}`;
}
