/** About 2,000 characters of textbook prose. */
export const TECTONICS_TEXT = `Plate tectonics is the scientific theory that Earth's outer shell is made up of large plates that move slowly over the mantle. The rigid outer layer, known as the lithosphere, includes the crust and the uppermost mantle. Beneath it lies the asthenosphere, a hotter and weaker layer that flows over geological time. The plates typically move between 2 and 10 centimetres a year.

Alfred Wegener proposed continental drift in 1912. He noticed that the coastlines of South America and Africa fit together, and that identical fossils occur on both continents. In the 1960s, Harry Hess suggested that new ocean floor forms at mid-ocean ridges and spreads outward. This process is called seafloor spreading.

There are three kinds of plate boundaries: divergent, convergent and transform. At divergent boundaries, plates move apart and magma rises to fill the gap. At convergent boundaries, one plate may sink beneath another in a process called subduction. Oceanic crust sinks more readily than continental crust because it is denser. The San Andreas Fault in California is a well-known example of a transform boundary (Figure 4.2).

Earthquakes are caused by the sudden release of strain along a fault. A seismograph is an instrument that records the motion of the ground. P waves travel through both solids and liquids, whereas S waves travel only through solids. A tsunami is a series of ocean waves that an undersea earthquake sets in motion. Liquefaction is the loss of strength in wet soil during strong shaking. It can tilt whole buildings.`;

/** Expository prose that defines nothing. */
export const SLEEP_TEXT = `Sleep matters far more than most students realise. During the night the brain cycles through several stages, and each cycle lasts about 90 minutes. Deep sleep dominates the first half of the night and helps the body repair tissue. REM sleep becomes longer toward morning and supports emotional memory.

Bright light in the evening delays the release of melatonin, so people who use screens in bed fall asleep later. Caffeine blocks adenosine receptors and stays in the body for many hours. Alcohol makes people drowsy at first but fragments sleep later in the night. A tired brain pays attention poorly, which weakens the first encoding of new facts.`;

/** Unpunctuated captions; a blank line is a long pause. */
export const INFLATION_TRANSCRIPT = `okay so um today we're going to talk about inflation
so inflation is a general rise in prices across the
whole economy and and the way we measure it is with
something called the consumer price index

the consumer price index is basically the cost of a fixed
basket of goods that a typical household buys right and
so if that basket gets more expensive we have inflation

now the opposite of that is deflation deflation is a
sustained fall in the general price level and you might
think that's good but it's actually really dangerous

so there are two main causes demand-pull inflation happens
when total spending grows faster than production and
cost-push inflation happens when the cost of inputs like
oil goes up

stagflation is a combination of high inflation and high
unemployment we saw that in the seventies okay`;
