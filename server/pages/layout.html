<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{title}} · Replywren</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --primary: #003470;
        --on-primary: #fff;
        --link: #1d4ed8;
        --page: #fff;
        --row: #f0f0f0;
        --rule: #ddd;
        --text: #111827;
        --muted: #4b5563;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --primary: #93c5fd;
          --on-primary: #0b1220;
          --link: #93c5fd;
          --page: #0b1220;
          --row: #1a2639;
          --rule: #2c3a52;
          --text: #f3f4f6;
          --muted: #a8b3c4;
        }
      }
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 0 20px;
        background: var(--page);
        color: var(--text);
        font:
          1rem/1.5 system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      header {
        padding: 15px 0;
        border-bottom: 1px solid var(--rule);
        color: var(--primary);
        font-size: 1.125rem;
        font-weight: 700;
      }
      main {
        padding-bottom: 20px;
      }
      h1 {
        margin: 20px 0 10px;
        font-size: 1.5rem;
      }
      h2 {
        margin: 20px 0 5px;
        font-size: 1.125rem;
      }
      p,
      ul,
      li {
        margin: 10px 0;
      }
      ul {
        padding-left: 20px;
      }
      a {
        color: var(--link);
      }
      code {
        display: inline-block;
        padding: 5px;
        border-radius: 5px;
        background: var(--row);
      }
      .button {
        display: block;
        margin-top: 20px;
        padding: 10px 20px;
        border-radius: 5px;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      .button:active {
        opacity: 0.8;
      }
      footer {
        padding: 5px 0 20px;
        border-top: 1px solid var(--rule);
        color: var(--muted);
        font-size: 0.875rem;
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        column-gap: 20px;
        line-height: 44px;
      }
    </style>
  </head>
  <body>
    <header>Replywren</header>
    <main>
      <h1>{{title}}</h1>
      {{> content}}
    </main>
    <footer>
      <nav>
        <a href="{{publicUrl}}{{paths.privacy}}">Privacy</a>
        <a href="{{publicUrl}}{{paths.terms}}">Terms</a>
        <a href="{{publicUrl}}{{paths.deletion}}">Data deletion</a>
        <a href="mailto:{{supportEmail}}">Contact</a>
      </nav>
      Run by {{operatorName}}. Not affiliated with Meta.
    </footer>
  </body>
</html>
