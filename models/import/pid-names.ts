import memoize from 'lodash-es/memoize';
import {getPidDefs} from '../pid-catalogue';
import {splitSearchWords} from '../search/text-search';

/** Words that do not change what a channel measures. `G28` is a VW sensor number. */
const FILLER_WORD = /^(sae|obd|plx|actual|istwert|value|g\d+)$/;

/**
 * Each pattern must match a whole name in the form that `abbreviateName` returns.
 * A name with any further word, such as "target" or "GPS", therefore has no PID.
 */
// prettier-ignore
const NAME_PATTERNS: [number, RegExp][] = [
  [0x04, /^(calculated(engine)?|engine)load$/],
  [0x05, /^(ect|clt|(engine)?coolant(temp)?|kuhlmitteltemp)$/],
  [0x06, /^(stft|shrtft|shortterm(fuel)?trim|fueltrim(b1)?shortterm)(b?1)?$/],
  [0x07, /^(ltft|longft|longterm(fuel)?trim|fueltrim(b1)?longterm)(b?1)?$/],
  [0x08, /^((stft|shrtft|shortterm(fuel)?trim|fueltrimshortterm)b?2|fueltrimb2shortterm)$/],
  [0x09, /^((ltft|longft|longterm(fuel)?trim|fueltrimlongterm)b?2|fueltrimb2longterm)$/],
  [0x0b, /^(map|(intake)?man(ifold)?(abs)?press(s)?)$/],
  [0x0c, /^((engine)?rpm|enginespeed|nmotw?|(motor)?drehzahl|regimemoteur|rpmdelmotor|girimotore|оборотыдвигателя)$/],
  [0x0d, /^(vss|mph|kph|(veh(icle)?)?speed|vehiclespeeds|(fahrzeug)?geschwindigkeit)$/],
  [0x0e, /^((ign(total)?)?timing(adv|final)?(for1cylinder|(cyl)?1)?|(ign|spark)adv|ignavg|ign(timing)?angle(overall)?|zundwinkel)$/],
  [0x0f, /^(iat|intake(air)?temp|ansauglufttemp)$/],
  [0x10, /^(mafs?|mass(air)?flow(rate)?|airflow(ratefrommass(air)?flows)?|luftmasse)$/],
  [0x11, /^(tps?|(abs)?throttle(pos[1s]?|(plate|valve|opening)?angle)?|drosselklappenwinkel)$/],
  [0x14, /^o2(volt(age|s)b1s1|b1s1(oxygens)?voltage)$/],
  [0x15, /^o2(volt(age|s)b1s2|b1s2(oxygens)?voltage)$/],
  [0x18, /^o2(volt(age|s)b2s1|b2s1(oxygens)?voltage)$/],
  [0x19, /^o2(volt(age|s)b2s2|b2s2(oxygens)?voltage)$/],
  [0x23, /^(fuel)?railpress$/],
  [0x33, /^(baro|(baro(metric)?|amb(ient)?|atmospheric)press)$/],
  [0x34, /^(lambda(b?1)?|o2wideband|o2slambdawiderange(currentprobe)?b1s1)$/],
  [0x42, /^(battery|controlmodule)volt(age|s)$/],
  [0x43, /^(absload|engineloadabs)$/],
  [0x44, /^(lambda(sp|target)|commandedequivalenceratio|equivalenceratiocommanded)$/],
  [0x45, /^relativethrottlepos$/],
  [0x46, /^amb(ient)?(air)?temp$/],
  [0x49, /^(accel|abs)pedposd$/],
  [0x4a, /^(accel|abs)pedpose$/],
  [0x52, /^eth(anol)?(content|fuel)$/],
  [0x5a, /^(app|(relative)?(accel)?ped(pos|angle)?|accel(pos|angle))$/],
  [0x5c, /^(engine)?oiltemp$/],
  [0x5e, /^enginefuelrate$/],
];

const ABBREVIATIONS: [RegExp, string][] = [
  [/temperature?/g, 'temp'],
  [/pressure/g, 'press'],
  [/position/g, 'pos'],
  [/accelerator/g, 'accel'],
  [/pedal/g, 'ped'],
  [/absolute/g, 'abs'],
  [/ignition/g, 'ign'],
  [/advance/g, 'adv'],
  [/bank/g, 'b'],
  [/sensor/g, 's'],
];

/** "Accel Ped. Pos." becomes "accelpedpos". */
export function normalizeName(name: string): string {
  return splitSearchWords(name).join('');
}

function abbreviateName(name: string): string {
  const words = splitSearchWords(name).filter(word => !FILLER_WORD.test(word));
  return ABBREVIATIONS.reduce(
    (text, [word, abbreviation]) => text.replace(word, abbreviation),
    words.join(''),
  );
}

const getPidsByCatalogueName = memoize(
  () => new Map(getPidDefs().map(({name, pid}) => [normalizeName(name), pid])),
);

export function findPidByName(name: string): number | undefined {
  const abbreviatedName = abbreviateName(name);
  return (
    getPidsByCatalogueName().get(normalizeName(name)) ??
    NAME_PATTERNS.find(([, pattern]) => pattern.test(abbreviatedName))?.[0]
  );
}
