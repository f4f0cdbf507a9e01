/** Commander words its help and its complaints in English only. */
const PHRASES: [RegExp, string][] = [
    [/^Usage:/gm, 'Uso:'],
    [/^Arguments:/gm, 'Argumentos:'],
    [/^Options:/gm, 'Opções:'],
    [/^Global Options:/gm, 'Opções gerais:'],
    [/^Commands:/gm, 'Comandos:'],
    // As wide as the English, so that the help's columns stay in line.
    [/\[options\]( ?[^ \n]*)/g, '[opções]$1 '],
    [/\[command\]/g, '[comando]'],
    [/display help for command/g, 'mostra a ajuda de um comando'],
    [/\bdefault:/g, 'padrão:'],
    [/\(choices:/g, '(valores:'],
    [/\benv:/g, 'variável:'],
    [/^\(outputHelp\)$/g, 'erro: falta o comando'],
    [/^error:/g, 'erro:'],
    [/missing required argument/g, 'falta o argumento'],
    [/required option ('.*') not specified/g, 'falta a opção $1'],
    [/option ('.*') argument missing/g, 'a opção $1 precisa de um valor'],
    [/option ('.*') argument ('.*') is invalid/g, '$2 não serve para a opção $1'],
    [/option '.*' value ('.*') from env ('.*') is invalid/g, '$1 não serve para a variável $2'],
    [/option ('.*') cannot be used with option/g, 'a opção $1 não pode ser usada com'],
    [/Allowed choices are/g, 'Use um destes:'],
    [/unknown option/g, 'opção desconhecida:'],
    [/unknown command/g, 'comando desconhecido:'],
    [/too many arguments.*/g, 'argumentos demais. Um texto com espaços vai entre aspas.'],
    [/Did you mean( one of)?/g, 'Você quis dizer'],
];

export function inPortuguese(text: string): string {
    return PHRASES.reduce((result, [english, portuguese]) => result.replace(english, portuguese), text);
}
