* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--text);
    font: 1rem/1.5 var(--body-font);
    overflow-wrap: anywhere;
}

main {
    flex: 1;
}

a {
    color: inherit;
    text-underline-offset: 3px;
}

strong {
    font-weight: 600;
}

address {
    font-style: normal;
}

:focus-visible {
    outline: 3px solid var(--text);
    outline-offset: 2px;
}

.column {
    width: 100%;
    max-width: 40rem;
    margin-inline: auto;
    padding-inline: 16px;
}

.masthead,
.hero {
    background: var(--header);
    color: var(--on-header);
}

.wordmark {
    display: inline-flex;
    align-items: center;
    gap: 8px;
    min-height: 56px;
    font: italic 800 1.625rem/1 var(--display-font);
    text-decoration: none;
    text-transform: uppercase;
    outline-color: var(--accent);
    outline-offset: -3px;
}

.hero {
    padding-block: 8px 56px;
}

.hero h1 {
    text-wrap: balance;
    font: italic 800 clamp(2rem, 9.5vw, 3.25rem)/1.05 var(--display-font);
}

.lead {
    margin-top: 8px;
    color: var(--on-header-muted);
}

.overlap {
    margin-top: -36px;
}

.card {
    padding: clamp(16px, 5vw, 32px);
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: var(--surface);
}

.prose > * + * {
    margin-top: 8px;
}

.prose h2 {
    font: 700 1.5rem/1.15 var(--display-font);
}

.prose > * + :is(h2, form) {
    margin-top: 24px;
}

.prose ul {
    padding-left: 20px;
}

.prose li + li {
    margin-top: 8px;
}

.aside {
    text-wrap: balance;
    margin: 12px 8px 0;
    color: var(--text-muted);
    font-size: 0.875rem;
    text-align: center;
}

.large-text {
    font-size: 1.1875rem;
}

.aside.large-text {
    color: var(--text);
    line-height: 1.4;
}

.notice {
    display: grid;
    gap: 16px;
    justify-items: center;
    padding-block: 32px;
    font-size: 1.1875rem;
    text-align: center;
}

.notice h1 {
    font: 700 2.125rem/1.1 var(--display-font);
    text-wrap: balance;
}

.icon {
    width: 80px;
    height: 80px;
    padding: 18px;
    border-radius: 50%;
    background: var(--neutral-background);
}

.icon svg {
    display: block;
    fill: none;
    stroke: currentcolor;
    stroke-width: 1.8;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.icon-check {
    background: var(--success-background);
    color: var(--success);
}

.icon-clock,
.icon-alert {
    background: var(--warning-background);
    color: var(--warning);
}

.scoreboard {
    width: 100%;
    padding: 12px 16px 16px;
    border-radius: 12px;
    background: var(--header);
    color: var(--on-header);
    text-align: center;
}

.distance {
    display: block;
    color: var(--accent);
    font: italic 800 clamp(72px, 23vw, 144px)/1 var(--display-font);
    white-space: nowrap;
}

.unit {
    font: 700 0.3em/1 var(--display-font);
    text-transform: uppercase;
}

.player-name {
    font: italic 800 clamp(1.75rem, 8.5vw, 2.75rem)/1.1 var(--display-font);
}

.headline {
    display: grid;
    grid-template-columns: minmax(0, 11fr) minmax(0, 10fr);
    gap: 12px;
    align-items: center;
}

.eyebrow {
    color: var(--on-header-muted);
    font: 700 1rem/1.2 var(--display-font);
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

.verified {
    display: flex;
    align-items: center;
    gap: 6px;
    margin-top: 8px;
    color: var(--on-header-verified);
    font-weight: 600;
}

/* Shows only the map panel of the share image. */
.map {
    width: 100%;
    height: auto;
    aspect-ratio: 496 / 630;
    border-radius: 16px;
    background: var(--field);
    object-fit: cover;
    object-position: right;
}

.ranks {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding: 0 0 16px;
    border-bottom: 1px solid var(--outline);
    color: var(--text-muted);
    font-size: 0.8125rem;
    list-style: none;
    text-align: center;
}

.ranks li {
    flex: 1 1 4.5rem;
}

.ranks strong {
    display: block;
    color: var(--text);
    font: italic 800 clamp(1.5rem, 7.5vw, 2.25rem)/1.15 var(--display-font);
}

.facts {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 8px 16px;
    align-items: baseline;
    margin-block: 16px;
    line-height: 1.35;
}

.facts dt {
    color: var(--text-muted);
    font: 700 1em/1 var(--display-font);
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

.facts dd {
    font-weight: 600;
}

.facts small {
    display: block;
    color: var(--text-muted);
    font-size: 0.9em;
    font-weight: 400;
}

footer nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    padding-block: 20px;
    color: var(--text-muted);
    font-size: 0.875rem;
}

footer a {
    padding: 12px 8px;
}
