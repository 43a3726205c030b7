import { createHash } from 'node:crypto';

/** A seeded generator, so that every developer gets the same demo data. */
export class Random {
    private drawCount = 0;

    constructor(private readonly seed: string) {}

    private drawBytes(): Buffer {
        this.drawCount += 1;
        return createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    }

    drawNumber(min = 0, max = 1): number {
        return min + (this.drawBytes().readUInt32BE() / 2 ** 32) * (max - min);
    }

    drawInteger(min: number, max: number): number {
        return Math.floor(this.drawNumber(min, max + 1));
    }

    drawBoolean(probability: number): boolean {
        return this.drawNumber() < probability;
    }

    drawItem<Item>(items: readonly Item[]): Item {
        return items[this.drawInteger(0, items.length - 1)] as Item;
    }

    drawUuid(): string {
        return this.drawBytes()
            .toString('hex')
            .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
    }
}
