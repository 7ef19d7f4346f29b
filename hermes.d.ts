// Globals that Hermes and React Native provide without declaring their types.
declare function atob(base64: string): string;
declare function btoa(latin1Text: string): string;
declare var performance: {now(): number};
