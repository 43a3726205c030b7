@font-face {
    font-family: 'Barlow Condensed';
    font-weight: 800;
    font-style: italic;
    font-display: swap;
    src: url('fonts/barlow-condensed-extrabold-italic.ttf');
}

@font-face {
    font-family: 'Barlow Condensed';
    font-weight: 700;
    font-style: normal;
    font-display: swap;
    src: url('fonts/barlow-condensed-bold.ttf');
}

@font-face {
    font-family: 'Inter';
    font-weight: 400;
    font-style: normal;
    font-display: swap;
    src: url('fonts/inter-regular.ttf');
}

@font-face {
    font-family: 'Inter';
    font-weight: 600;
    font-style: normal;
    font-display: swap;
    src: url('fonts/inter-semibold.ttf');
}

/* The same values as the app's theme. */
:root {
    --display-font: 'Barlow Condensed', 'Arial Narrow', system-ui, sans-serif;
    --body-font: Inter, system-ui, sans-serif;
    --header: #0b1f3a;
    --on-header: #f0ede6;
    --on-header-muted: #9fb3c8;
    --on-header-verified: #4ade80;
    --accent: #f5a623;
    --field: #27502f;
    --background: #f5f7fa;
    --surface: #ffffff;
    --text: #111827;
    --text-muted: #566173;
    --outline: #e5e7eb;
    --outline-strong: #858f9f;
    --danger: #b91c1c;
    --on-danger: #ffffff;
    --danger-background: #fee2e2;
    --success: #166534;
    --success-background: #dcfce7;
    --warning: #92400e;
    --warning-background: #fef3c7;
    --neutral-background: #d9e2ec;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #0a1628;
        --surface: #132240;
        --text: #f0ede6;
        --text-muted: #9fb3c8;
        --outline: #2a3a55;
        --outline-strong: #66799a;
        --danger: #fca5a5;
        --on-danger: #450a0a;
        --danger-background: #4c1d24;
        --success: #86efac;
        --success-background: #123d2b;
        --warning: #fde68a;
        --warning-background: #43320f;
        --neutral-background: #2a3a55;
    }
}
