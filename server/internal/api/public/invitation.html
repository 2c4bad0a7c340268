<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <meta property="og:title" content='{{.Translate "documentTitle"}}'>
    <meta property="og:description" content='{{.Translate "summary"}}'>
    <title>{{.Translate "documentTitle"}}</title>
    <link rel="icon" href="data:,">
    <style>{{.Stylesheet}}</style>
  </head>
  <body>
    <header>
      <svg class="logo" viewBox="-9 -9 42 42" aria-hidden="true">
        <path d="M3 9l9-7 9 7v11a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM9 22V12h6v10"/>
      </svg>
      Hometime
    </header>
    <main>
      <div class="passes" aria-hidden="true">
        <div class="pass indigo"></div>
        <div class="pass orange"></div>
        <div class="pass red"></div>
        <div class="pass blue">
          {{.Translate "passLabel"}}
          <svg viewBox="-8 -8 40 40"><path d="M3 3h7v7H3zM14 3h7v7h-7zM14 14h7v7h-7zM3 14h7v7H3z"/></svg>
        </div>
      </div>
      <h1>{{.Translate "heading"}} <span>{{.Translate "headingAccent"}}</span></h1>
      <p>{{.Translate "summary"}}</p>
      <a class="button primary" href="hometime://invite/{{.Token}}">{{.Translate "openApp"}}</a>
      <section>
        <h2>{{.Translate "installHeading"}}</h2>
        <p>{{.Translate "installInstructions"}}</p>
        <div class="stores">
          {{- with .Apps.AppStoreURL}}<a class="button" href="{{.}}">App Store</a>{{end -}}
          {{- with .Apps.PlayStoreURL}}<a class="button" href="{{.}}">Google Play</a>{{end -}}
        </div>
      </section>
    </main>
  </body>
</html>
