@font-face {
    font-family: AtkinsonHyperlegible-Regular;
    src: url('../assets/fonts/AtkinsonHyperlegible-Regular.ttf');
}
@font-face {
    font-family: AtkinsonHyperlegible-Bold;
    src: url('../assets/fonts/AtkinsonHyperlegible-Bold.ttf');
}
@font-face {
    font-family: Feather;
    src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body {
    height: 100%;
    margin: 0;
    background: #eceff2;
}

#phone {
    height: 100%;
    max-width: 430px;
    margin: auto;
    background: white;
}

#phone > section:not([hidden]) {
    display: flex;
    flex-direction: column;
    height: 100%;
}

dialog {
    box-sizing: border-box;
    width: min(100vw - 16px, 380px);
    max-width: none;
    padding: 16px;
    border: 0;
    border-radius: 6px;
    font-family: AtkinsonHyperlegible-Regular;
    color: #14181d;
    overflow-wrap: anywhere;
}
dialog::backdrop {
    background: #0009;
}
dialog h2 {
    margin: 0;
    font: 1em AtkinsonHyperlegible-Bold;
}
dialog button {
    width: 100%;
    min-height: 56px;
    margin-top: 8px;
    border: 2px solid;
    border-radius: 6px;
    background: white;
    font: 1em AtkinsonHyperlegible-Bold;
    color: #0b3c6f;
}
dialog button.destructive {
    color: #8c1212;
}
