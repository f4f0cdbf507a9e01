<!doctype html>
<html lang="pt-BR">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:" />
        <title>Conta do Leite</title>
        <link rel="icon" href="../assets/icon.svg" />
        <link rel="stylesheet" href="./page.css" />
    </head>
    <body>
        <main id="phone"></main>
        <script type="module" src="./main.ts"></script>
    </body>
</html>
