.button {
    display: flex;
    align-items: center;
    justify-content: center;
    width: 100%;
    min-height: 52px;
    padding: 8px 16px;
    border: 1px solid transparent;
    border-radius: 14px;
    background: var(--accent);
    color: var(--header);
    font: 600 1.0625rem/1.25 var(--body-font);
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

.button:hover {
    filter: brightness(1.05);
}

.button:active {
    opacity: 0.75;
}

.button + .button {
    margin-top: 12px;
}

.button.secondary {
    border-color: var(--outline-strong);
    background: none;
    color: var(--text);
}

.button.danger {
    background: var(--danger);
    color: var(--on-danger);
}

.large-text .button {
    min-height: 64px;
    font-size: 1.5rem;
}

.field {
    margin-bottom: 20px;
}

.field label {
    font-weight: 600;
}

.field :is(input, textarea) {
    display: block;
    width: 100%;
    min-height: 52px;
    margin-top: 8px;
    padding: 12px;
    border: 1px solid var(--outline-strong);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: inherit;
    outline-offset: -2px;
}

.field textarea {
    resize: vertical;
}

.field .code {
    font: 700 2rem/1 var(--display-font);
    letter-spacing: 0.3em;
    text-align: center;
}

.field [aria-invalid] {
    border: 2px solid var(--danger);
    outline-color: var(--danger);
}

.hint {
    color: var(--text-muted);
    font-size: 0.875rem;
}

.error {
    margin-top: 8px;
    color: var(--danger);
    font-size: 0.875rem;
    font-weight: 600;
}

.banner {
    margin-bottom: 20px;
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--danger-background);
    color: var(--danger);
    font-weight: 600;
}
