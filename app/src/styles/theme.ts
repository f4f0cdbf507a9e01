/** Every text colour here has a contrast of at least 7:1 on the grounds that it is used with. */
export const colors = {
    primary: '#0B3C6F',
    primaryPressed: '#062544',
    onPrimary: '#FFFFFF',
    page: '#FFFFFF',
    text: '#14181D',
    muted: '#414A54',
    section: '#ECEFF2',
    divider: '#C3CAD2',
    info: '#DCEBFA',
    warning: '#FFD666',
    onWarning: '#3D2A00',
    danger: '#8C1212',
    dangerGround: '#FDE8E6',
    success: '#0C4A24',
    successGround: '#DFF3E4',
};

export const tones = {
    info: {ground: colors.info, ink: colors.primary, icon: 'info'},
    warning: {ground: colors.warning, ink: colors.onWarning, icon: 'alert-triangle'},
    danger: {ground: colors.dangerGround, ink: colors.danger, icon: 'x-circle'},
    success: {ground: colors.successGround, ink: colors.success, icon: 'check-circle'},
} as const;

export type Tone = keyof typeof tones;

export const fonts = {regular: 'AtkinsonHyperlegible-Regular', bold: 'AtkinsonHyperlegible-Bold'};

export const fontSizes = {body: 18, heading: 22, figure: 44};

/** Android's largest. An iPhone goes on to 357%, where one word no longer fits a line. */
export const MAX_FONT_SCALE = 2;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const RADIUS = 6;
export const MIN_TARGET = 48;
export const CONTROL_HEIGHT = 56;
