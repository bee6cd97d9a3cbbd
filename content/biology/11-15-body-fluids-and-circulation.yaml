name: Body Fluids and Circulation
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: blood-and-lymph
    name: Blood and lymph
    remedy: |-
      Students reverse donor and recipient in transfusion questions and the mother and foetus in Rh questions. Always test the antigens on the incoming red cells against the antibodies in the receiving plasma. Rh disease needs an Rh-negative mother and an Rh-positive foetus.
  - key: heart-and-circulation
    name: Heart, cardiac cycle and ECG
    remedy: |-
      Heart sounds are often linked to valves opening, and ECG waves to the wrong chambers. Draw one 0.8-second timeline with the waves, contractions and valve movements beneath one another. Both sounds come from valves closing, and each electrical wave precedes its mechanical event.
note: |-
  ### Blood

  Plasma forms about 55% of blood and contains albumins, globulins and fibrinogen. Neutrophils are the commonest white cells and basophils the rarest. In clotting, thrombokinase converts prothrombin to **thrombin**, which converts fibrinogen to **fibrin**; calcium ions are required.

  Plasma has antibodies against the ABO antigens that its own red cells lack. An Rh-negative mother can become sensitised by an Rh-positive baby.

  ### The heart

  The impulse travels from the **SA node** to the AV node, AV bundle and Purkinje fibres. One cycle lasts about 0.8 s, and each ventricle ejects about 70 mL.

  - The first sound is closure of the tricuspid and bicuspid valves.
  - The second sound is closure of the semilunar valves.

  ### ECG

  The **P wave** is atrial depolarisation, the **QRS complex** is ventricular depolarisation and the **T wave** is ventricular repolarisation. Counting QRS complexes gives the heart rate.
formulas:
  - key: cardiac-output
    name: Cardiac output
    expression: 'Cardiac output is stroke volume multiplied by heart rate.'
    note: 'At rest, 70 mL at 72 beats a minute gives about 5 litres a minute.'
  - key: white-cell-proportions
    name: White cell proportions
    expression: 'Neutrophils form 60 to 65 per cent of white cells and lymphocytes 20 to 25 per cent.'
    note: 'Monocytes, eosinophils and basophils follow, in decreasing order.'
  - key: clotting
    name: Clotting
    expression: 'Thrombin converts soluble fibrinogen into threads of fibrin.'
    note: 'Thrombokinase forms thrombin from prothrombin, and calcium ions are needed.'
  - key: abo-groups
    name: ABO groups
    expression: 'Group O red cells have neither A nor B antigen, and group AB plasma has neither antibody.'
    note: 'This makes O the universal donor and AB the universal recipient; Rh must also be matched.'
  - key: heart-sounds
    name: Heart sounds
    expression: 'The first sound marks closure of the atrioventricular valves and the second marks closure of the semilunar valves.'
    note: 'Ventricular systole lies between the two sounds.'
  - key: ecg-waves
    name: ECG waves
    expression: 'P is atrial depolarisation, QRS is ventricular depolarisation and T is ventricular repolarisation.'
    note: 'The end of the T wave marks the end of systole.'
questions:
  - key: osmotic-plasma-protein
    topic: blood-and-lymph
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which plasma protein contributes most to the osmotic balance of blood?
    options:
      - 'Globulin'
      - 'Prothrombin'
      - 'Albumin'
      - 'Fibrinogen'
    answer: 'C'
    solution: |-
      Albumins maintain osmotic balance. Globulins mainly serve in defence, while fibrinogen and prothrombin are needed for clotting.
  - key: calcium-removed-from-sample
    topic: blood-and-lymph
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A chemical that binds calcium ions is added to freshly drawn blood. Which process is prevented?
    options:
      - 'Binding of oxygen to haemoglobin'
      - 'Conversion of prothrombin to thrombin'
      - 'Agglutination of red cells by antibodies'
      - 'Formation of bicarbonate in red cells'
    answer: 'B'
    solution: |-
      Calcium ions are needed in the clotting cascade that forms thrombin, so the sample stays liquid. The other processes do not depend on calcium.
  - key: second-heart-sound
    topic: heart-and-circulation
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Which event produces the second heart sound?
    options:
      - 'Atrioventricular valves open as the ventricles relax'
      - 'Semilunar valves open as the ventricles contract'
      - 'Atrioventricular valves close as the ventricles contract'
      - 'Semilunar valves close as the ventricles relax'
    answer: 'D'
    solution: |-
      As ventricular pressure falls, blood in the great arteries shuts the semilunar valves, making the second sound. Closure of the atrioventricular valves makes the first.
  - key: rh-risk
    topic: blood-and-lymph
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      In which pregnancy is erythroblastosis foetalis most likely if no preventive treatment has been given?
    options:
      - 'Rh-negative mother with her second Rh-positive foetus'
      - 'Rh-positive mother with her first Rh-negative foetus'
      - 'Rh-negative mother with her first Rh-positive foetus'
      - 'Rh-positive mother with her second Rh-negative foetus'
    answer: 'A'
    solution: |-
      An Rh-negative mother is usually sensitised during the delivery of her first Rh-positive baby. Her antibodies can then cross the placenta and attack the red cells of the next Rh-positive foetus.
  - key: read-ecg-trace
    topic: heart-and-circulation
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      The figure shows part of an ECG.

      ![An ECG trace of three beats on a time axis in seconds, with one wave marked X](../figures/biology-ecg-trace.svg)

      What is the heart rate, and what does wave X represent?
    options:
      - '120 per minute; ventricular repolarisation'
      - '60 per minute; ventricular repolarisation'
      - '60 per minute; atrial depolarisation'
      - '120 per minute; atrial depolarisation'
    answer: 'B'
    solution: |-
      The tall QRS peaks are at 0.5 s, 1.5 s and 2.5 s, one second apart, so the rate is 60 per minute. X follows a QRS complex, so it is the T wave of ventricular repolarisation. The P wave comes just before the QRS complex.
  - key: choose-red-cell-donor
    topic: blood-and-lymph
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A patient's red cells clump with anti-B serum but not with anti-A or anti-Rh serum. Red cells of which group can safely be given?
    options:
      - 'O negative'
      - 'AB negative'
      - 'A negative'
      - 'B positive'
    answer: 'A'
    solution: |-
      The patient is B negative and has anti-A antibodies, which rule out A and AB cells. Rh-positive cells would sensitise the patient. O negative cells carry none of these antigens.
  - key: output-from-volumes
    topic: heart-and-circulation
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A person's cardiac cycle lasts 0.6 s. The left ventricle holds 135 mL at the end of diastole and 55 mL at the end of systole. How much blood flows through the lungs in one minute?
    options:
      - '4 litres'
      - '8 litres'
      - '13.5 litres'
      - '16 litres'
    answer: 'B'
    solution: |-
      Stroke volume is $135-55=80$ mL and the rate is $60/0.6=100$ per minute, so the left ventricle pumps 8 litres a minute. The two circuits are in series, so the right ventricle sends the same 8 litres through the lungs.
  - key: valves-from-pressures
    topic: heart-and-circulation
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      At one instant, pressure is 8 mm Hg in the left atrium, 50 mm Hg and falling in the left ventricle, and 95 mm Hg in the aorta. Which statements describe this instant in a healthy heart?

      I. The bicuspid and aortic valves are both closed.

      II. The volume of the left ventricle is increasing.

      III. The next valve movement on the left side will be the opening of the aortic valve.

      IV. The most recent heart sound was the second sound.
    options:
      - 'I and III only'
      - 'I, II and IV only'
      - 'II and IV only'
      - 'I and IV only'
    answer: 'D'
    solution: |-
      Ventricular pressure is above atrial pressure and below aortic pressure, so both valves are closed (I) and the volume cannot change. Falling pressure means early diastole, just after the aortic valve closed with the second sound (IV). The bicuspid valve opens next, once ventricular pressure drops below atrial pressure.
  - key: platelet-source
    topic: blood-and-lymph
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      Thrombocytes are formed by the fragmentation of which cells?
    options:
      - 'Lymphocytes'
      - 'Erythroblasts'
      - 'Monocytes'
      - 'Megakaryocytes'
    answer: 'D'
    solution: |-
      Platelets (thrombocytes) are fragments of megakaryocytes in the bone marrow. Erythroblasts give rise to red cells.
  - key: vessel-with-oxygenated-blood
    topic: heart-and-circulation
    type: single
    difficulty: 2
    mode: mhtcet
    stem: |-
      Which vessel carries oxygenated blood in an adult human?
    options:
      - 'Coronary sinus'
      - 'Pulmonary artery'
      - 'Hepatic vein'
      - 'Pulmonary vein'
    answer: 'D'
    solution: |-
      The pulmonary veins bring oxygenated blood from the lungs to the left atrium. The pulmonary artery, despite being an artery, carries deoxygenated blood.
  - key: conduction-order
    topic: heart-and-circulation
    type: single
    difficulty: 3
    mode: mhtcet
    stem: |-
      After leaving the SA node and crossing the atria, the cardiac impulse follows which path?
    options:
      - 'AV node, bundle of His, Purkinje fibres'
      - 'AV node, Purkinje fibres, bundle of His'
      - 'Purkinje fibres, AV node, bundle of His'
      - 'Bundle of His, AV node, Purkinje fibres'
    answer: 'A'
    solution: |-
      The AV node receives the impulse from the atria and passes it down the bundle of His. Purkinje fibres then spread it through the ventricular walls.
  - key: ventricular-rest-per-minute
    topic: heart-and-circulation
    type: single
    difficulty: 4
    mode: mhtcet
    stem: |-
      In a cardiac cycle, atrial systole lasts 0.1 s, ventricular systole 0.3 s and joint diastole 0.4 s. For how long are the ventricles in diastole during one minute?
    options:
      - '22.5 s'
      - '30 s'
      - '37.5 s'
      - '52.5 s'
    answer: 'C'
    solution: |-
      The ventricles relax during both joint diastole and atrial systole, for 0.5 s per cycle. There are $60/0.8=75$ cycles a minute, giving 37.5 s. Counting only joint diastole gives 30 s.
